export {osakaCastle} from '@veduta/painter/models/landmarks/osaka/osakaCastle';
export {tsutenkaku} from '@veduta/painter/models/landmarks/osaka/tsutenkaku';
export {umedaSkyBuilding} from '@veduta/painter/models/landmarks/osaka/umedaSkyBuilding';
