export {customHouse} from '@veduta/painter/models/landmarks/dublin/customHouse';
export {hapennyBridge} from '@veduta/painter/models/landmarks/dublin/hapennyBridge';
export {spire} from '@veduta/painter/models/landmarks/dublin/spire';
