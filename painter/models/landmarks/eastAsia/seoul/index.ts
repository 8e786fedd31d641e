export {gyeongbokgung} from '@veduta/painter/models/landmarks/eastAsia/seoul/gyeongbokgung';
export {lotteWorldTower} from '@veduta/painter/models/landmarks/eastAsia/seoul/lotteWorldTower';
export {namsanTower} from '@veduta/painter/models/landmarks/eastAsia/seoul/namsanTower';
