export {capitolRecordsBuilding} from '@veduta/painter/models/landmarks/usWest/losAngeles/capitolRecordsBuilding';
export {cityHall} from '@veduta/painter/models/landmarks/usWest/losAngeles/cityHall';
export {disneyConcertHall} from '@veduta/painter/models/landmarks/usWest/losAngeles/disneyConcertHall';
export {griffithObservatory} from '@veduta/painter/models/landmarks/usWest/losAngeles/griffithObservatory';
export {hollywoodHills} from '@veduta/painter/models/landmarks/usWest/losAngeles/hollywoodHills';
export {santaMonicaPier} from '@veduta/painter/models/landmarks/usWest/losAngeles/santaMonicaPier';
export {themeBuilding} from '@veduta/painter/models/landmarks/usWest/losAngeles/themeBuilding';
