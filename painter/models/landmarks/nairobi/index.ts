export {britamTower} from '@veduta/painter/models/landmarks/nairobi/britamTower';
export {conventionCentre} from '@veduta/painter/models/landmarks/nairobi/conventionCentre';
export {nationalPark} from '@veduta/painter/models/landmarks/nairobi/nationalPark';
