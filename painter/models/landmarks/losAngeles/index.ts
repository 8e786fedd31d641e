export {cityHall} from '@veduta/painter/models/landmarks/losAngeles/cityHall';
export {griffithObservatory} from '@veduta/painter/models/landmarks/losAngeles/griffithObservatory';
export {hollywoodHills} from '@veduta/painter/models/landmarks/losAngeles/hollywoodHills';
