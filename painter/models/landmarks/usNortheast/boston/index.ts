export {fenwayPark} from '@veduta/painter/models/landmarks/usNortheast/boston/fenwayPark';
export {stateHouse} from '@veduta/painter/models/landmarks/usNortheast/boston/stateHouse';
export {zakimBridge} from '@veduta/painter/models/landmarks/usNortheast/boston/zakimBridge';
