export {campanileAndPalace} from '@veduta/painter/models/landmarks/venice/campanileAndPalace';
export {rialtoBridge} from '@veduta/painter/models/landmarks/venice/rialtoBridge';
export {stMarksBasilica} from '@veduta/painter/models/landmarks/venice/stMarksBasilica';
