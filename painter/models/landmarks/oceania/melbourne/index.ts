export {artsCentre} from '@veduta/painter/models/landmarks/oceania/melbourne/artsCentre';
export {cricketGround} from '@veduta/painter/models/landmarks/oceania/melbourne/cricketGround';
export {flindersStreetStation} from '@veduta/painter/models/landmarks/oceania/melbourne/flindersStreetStation';
