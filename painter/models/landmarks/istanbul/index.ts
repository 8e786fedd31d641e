export {blueMosque} from '@veduta/painter/models/landmarks/istanbul/blueMosque';
export {galataTower} from '@veduta/painter/models/landmarks/istanbul/galataTower';
export {hagiaSophia} from '@veduta/painter/models/landmarks/istanbul/hagiaSophia';
