export {brooklynBridge} from '@veduta/painter/models/landmarks/usNortheast/newYork/brooklynBridge';
export {empireStateBuilding} from '@veduta/painter/models/landmarks/usNortheast/newYork/empireStateBuilding';
export {statueOfLiberty} from '@veduta/painter/models/landmarks/usNortheast/newYork/statueOfLiberty';
