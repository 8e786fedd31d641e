export {building63} from '@veduta/painter/models/landmarks/eastAsia/seoul/building63';
export {gyeongbokgung} from '@veduta/painter/models/landmarks/eastAsia/seoul/gyeongbokgung';
export {lotteWorldTower} from '@veduta/painter/models/landmarks/eastAsia/seoul/lotteWorldTower';
export {namsanTower} from '@veduta/painter/models/landmarks/eastAsia/seoul/namsanTower';
export {nationalAssembly} from '@veduta/painter/models/landmarks/eastAsia/seoul/nationalAssembly';
export {sungnyemun} from '@veduta/painter/models/landmarks/eastAsia/seoul/sungnyemun';
