export {frauenkirche} from '@veduta/painter/models/landmarks/munich/frauenkirche';
export {newTownHall} from '@veduta/painter/models/landmarks/munich/newTownHall';
export {olympicPark} from '@veduta/painter/models/landmarks/munich/olympicPark';
