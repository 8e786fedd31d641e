export {britamTower} from '@veduta/painter/models/landmarks/africa/nairobi/britamTower';
export {conventionCentre} from '@veduta/painter/models/landmarks/africa/nairobi/conventionCentre';
export {nationalPark} from '@veduta/painter/models/landmarks/africa/nairobi/nationalPark';
