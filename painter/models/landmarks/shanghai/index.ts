export {bund} from '@veduta/painter/models/landmarks/shanghai/bund';
export {orientalPearlTower} from '@veduta/painter/models/landmarks/shanghai/orientalPearlTower';
export {shanghaiTower} from '@veduta/painter/models/landmarks/shanghai/shanghaiTower';
