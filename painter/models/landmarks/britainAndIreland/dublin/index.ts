export {customHouse} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/customHouse';
export {hapennyBridge} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/hapennyBridge';
export {spire} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/spire';
