export {caltonHill} from '@veduta/painter/models/landmarks/edinburgh/caltonHill';
export {edinburghCastle} from '@veduta/painter/models/landmarks/edinburgh/edinburghCastle';
export {scottMonument} from '@veduta/painter/models/landmarks/edinburgh/scottMonument';
