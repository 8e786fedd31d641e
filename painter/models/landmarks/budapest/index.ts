export {chainBridge} from '@veduta/painter/models/landmarks/budapest/chainBridge';
export {fishermansBastion} from '@veduta/painter/models/landmarks/budapest/fishermansBastion';
export {parliament} from '@veduta/painter/models/landmarks/budapest/parliament';
