export {fenwayPark} from '@veduta/painter/models/landmarks/boston/fenwayPark';
export {stateHouse} from '@veduta/painter/models/landmarks/boston/stateHouse';
export {zakimBridge} from '@veduta/painter/models/landmarks/boston/zakimBridge';
