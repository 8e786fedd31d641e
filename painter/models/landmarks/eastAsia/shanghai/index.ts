export {bund} from '@veduta/painter/models/landmarks/eastAsia/shanghai/bund';
export {orientalPearlTower} from '@veduta/painter/models/landmarks/eastAsia/shanghai/orientalPearlTower';
export {shanghaiTower} from '@veduta/painter/models/landmarks/eastAsia/shanghai/shanghaiTower';
