export * as milan from '@veduta/painter/models/landmarks/italy/milan';
export * as rome from '@veduta/painter/models/landmarks/italy/rome';
export * as venice from '@veduta/painter/models/landmarks/italy/venice';
