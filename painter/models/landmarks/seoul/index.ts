export {gyeongbokgung} from '@veduta/painter/models/landmarks/seoul/gyeongbokgung';
export {lotteWorldTower} from '@veduta/painter/models/landmarks/seoul/lotteWorldTower';
export {namsanTower} from '@veduta/painter/models/landmarks/seoul/namsanTower';
