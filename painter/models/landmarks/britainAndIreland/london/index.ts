export {bigBen} from '@veduta/painter/models/landmarks/britainAndIreland/london/bigBen';
export {londonEye} from '@veduta/painter/models/landmarks/britainAndIreland/london/londonEye';
export {towerBridge} from '@veduta/painter/models/landmarks/britainAndIreland/london/towerBridge';
