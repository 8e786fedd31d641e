export {caltonHill} from '@veduta/painter/models/landmarks/britainAndIreland/edinburgh/caltonHill';
export {edinburghCastle} from '@veduta/painter/models/landmarks/britainAndIreland/edinburgh/edinburghCastle';
export {scottMonument} from '@veduta/painter/models/landmarks/britainAndIreland/edinburgh/scottMonument';
