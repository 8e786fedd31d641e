export {brooklynBridge} from '@veduta/painter/models/landmarks/newYork/brooklynBridge';
export {empireStateBuilding} from '@veduta/painter/models/landmarks/newYork/empireStateBuilding';
export {statueOfLiberty} from '@veduta/painter/models/landmarks/newYork/statueOfLiberty';
