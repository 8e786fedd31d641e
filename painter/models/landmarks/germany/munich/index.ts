export {frauenkirche} from '@veduta/painter/models/landmarks/germany/munich/frauenkirche';
export {newTownHall} from '@veduta/painter/models/landmarks/germany/munich/newTownHall';
export {olympicPark} from '@veduta/painter/models/landmarks/germany/munich/olympicPark';
