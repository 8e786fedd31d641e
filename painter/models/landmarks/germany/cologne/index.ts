export {cathedral} from '@veduta/painter/models/landmarks/germany/cologne/cathedral';
export {craneHouses} from '@veduta/painter/models/landmarks/germany/cologne/craneHouses';
export {hohenzollernBridge} from '@veduta/painter/models/landmarks/germany/cologne/hohenzollernBridge';
