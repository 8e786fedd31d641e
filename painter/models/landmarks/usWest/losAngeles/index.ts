export {cityHall} from '@veduta/painter/models/landmarks/usWest/losAngeles/cityHall';
export {griffithObservatory} from '@veduta/painter/models/landmarks/usWest/losAngeles/griffithObservatory';
export {hollywoodHills} from '@veduta/painter/models/landmarks/usWest/losAngeles/hollywoodHills';
