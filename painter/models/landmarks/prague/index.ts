export {charlesBridge} from '@veduta/painter/models/landmarks/prague/charlesBridge';
export {oldTownSquare} from '@veduta/painter/models/landmarks/prague/oldTownSquare';
export {pragueCastle} from '@veduta/painter/models/landmarks/prague/pragueCastle';
