export {cityHall} from '@veduta/painter/models/landmarks/stockholm/cityHall';
export {globen} from '@veduta/painter/models/landmarks/stockholm/globen';
export {stortorget} from '@veduta/painter/models/landmarks/stockholm/stortorget';
