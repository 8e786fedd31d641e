export {bigBen} from '@veduta/painter/models/landmarks/london/bigBen';
export {londonEye} from '@veduta/painter/models/landmarks/london/londonEye';
export {towerBridge} from '@veduta/painter/models/landmarks/london/towerBridge';
