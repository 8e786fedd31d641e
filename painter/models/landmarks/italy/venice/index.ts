export {campanileAndPalace} from '@veduta/painter/models/landmarks/italy/venice/campanileAndPalace';
export {rialtoBridge} from '@veduta/painter/models/landmarks/italy/venice/rialtoBridge';
export {stMarksBasilica} from '@veduta/painter/models/landmarks/italy/venice/stMarksBasilica';
