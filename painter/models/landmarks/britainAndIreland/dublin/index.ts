export {christChurchCathedral} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/christChurchCathedral';
export {conventionCenter} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/conventionCenter';
export {customHouse} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/customHouse';
export {hapennyBridge} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/hapennyBridge';
export {poolbegChimneys} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/poolbegChimneys';
export {spire} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/spire';
export {trinityCollege} from '@veduta/painter/models/landmarks/britainAndIreland/dublin/trinityCollege';
