export {osakaCastle} from '@veduta/painter/models/landmarks/eastAsia/osaka/osakaCastle';
export {tsutenkaku} from '@veduta/painter/models/landmarks/eastAsia/osaka/tsutenkaku';
export {umedaSkyBuilding} from '@veduta/painter/models/landmarks/eastAsia/osaka/umedaSkyBuilding';
