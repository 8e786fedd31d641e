export * as florence from '@veduta/painter/models/landmarks/italy/florence';
export * as milan from '@veduta/painter/models/landmarks/italy/milan';
export * as pisa from '@veduta/painter/models/landmarks/italy/pisa';
export * as rome from '@veduta/painter/models/landmarks/italy/rome';
export * as turin from '@veduta/painter/models/landmarks/italy/turin';
export * as venice from '@veduta/painter/models/landmarks/italy/venice';
