export {chainBridge} from '@veduta/painter/models/landmarks/easternEurope/budapest/chainBridge';
export {fishermansBastion} from '@veduta/painter/models/landmarks/easternEurope/budapest/fishermansBastion';
export {parliament} from '@veduta/painter/models/landmarks/easternEurope/budapest/parliament';
