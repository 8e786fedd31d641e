export {blueMosque} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/blueMosque';
export {bosphorusBridge} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/bosphorusBridge';
export {galataTower} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/galataTower';
export {hagiaSophia} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/hagiaSophia';
export {haydarpasaStation} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/haydarpasaStation';
export {maidensTower} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/maidensTower';
export {ortakoyMosque} from '@veduta/painter/models/landmarks/southeasternEurope/istanbul/ortakoyMosque';
