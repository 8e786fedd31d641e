export {beethamTower} from '@veduta/painter/models/landmarks/britainAndIreland/manchester/beethamTower';
export {centralLibrary} from '@veduta/painter/models/landmarks/britainAndIreland/manchester/centralLibrary';
export {townHall} from '@veduta/painter/models/landmarks/britainAndIreland/manchester/townHall';
