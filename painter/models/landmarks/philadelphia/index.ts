export {cityHall} from '@veduta/painter/models/landmarks/philadelphia/cityHall';
export {independenceHall} from '@veduta/painter/models/landmarks/philadelphia/independenceHall';
export {libertyBell} from '@veduta/painter/models/landmarks/philadelphia/libertyBell';
