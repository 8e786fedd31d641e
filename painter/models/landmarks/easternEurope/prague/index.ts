export {charlesBridge} from '@veduta/painter/models/landmarks/easternEurope/prague/charlesBridge';
export {oldTownSquare} from '@veduta/painter/models/landmarks/easternEurope/prague/oldTownSquare';
export {pragueCastle} from '@veduta/painter/models/landmarks/easternEurope/prague/pragueCastle';
