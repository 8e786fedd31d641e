export {cityHall} from '@veduta/painter/models/landmarks/northernEurope/stockholm/cityHall';
export {globen} from '@veduta/painter/models/landmarks/northernEurope/stockholm/globen';
export {stortorget} from '@veduta/painter/models/landmarks/northernEurope/stockholm/stortorget';
