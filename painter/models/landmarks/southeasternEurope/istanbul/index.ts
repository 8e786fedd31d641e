export {blueMosque} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/blueMosque';
export {galataTower} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/galataTower';
export {hagiaSophia} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/hagiaSophia';
