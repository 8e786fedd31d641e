export {cathedral} from '@veduta/painter/models/landmarks/cologne/cathedral';
export {craneHouses} from '@veduta/painter/models/landmarks/cologne/craneHouses';
export {hohenzollernBridge} from '@veduta/painter/models/landmarks/cologne/hohenzollernBridge';
