export {artsCentre} from '@veduta/painter/models/landmarks/melbourne/artsCentre';
export {cricketGround} from '@veduta/painter/models/landmarks/melbourne/cricketGround';
export {flindersStreetStation} from '@veduta/painter/models/landmarks/melbourne/flindersStreetStation';
