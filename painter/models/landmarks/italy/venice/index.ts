export {bridgeOfSighs} from '@veduta/painter/models/landmarks/italy/venice/bridgeOfSighs';
export {campanileAndPalace} from '@veduta/painter/models/landmarks/italy/venice/campanileAndPalace';
export {rialtoBridge} from '@veduta/painter/models/landmarks/italy/venice/rialtoBridge';
export {sanGiorgioMaggiore} from '@veduta/painter/models/landmarks/italy/venice/sanGiorgioMaggiore';
export {santaMariaDellaSalute} from '@veduta/painter/models/landmarks/italy/venice/santaMariaDellaSalute';
export {stMarksBasilica} from '@veduta/painter/models/landmarks/italy/venice/stMarksBasilica';
