export {cityHall} from '@veduta/painter/models/landmarks/usNortheast/philadelphia/cityHall';
export {independenceHall} from '@veduta/painter/models/landmarks/usNortheast/philadelphia/independenceHall';
export {libertyBell} from '@veduta/painter/models/landmarks/usNortheast/philadelphia/libertyBell';
