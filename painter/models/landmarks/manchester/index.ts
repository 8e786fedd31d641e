export {beethamTower} from '@veduta/painter/models/landmarks/manchester/beethamTower';
export {centralLibrary} from '@veduta/painter/models/landmarks/manchester/centralLibrary';
export {townHall} from '@veduta/painter/models/landmarks/manchester/townHall';
