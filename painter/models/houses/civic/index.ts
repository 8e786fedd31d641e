export * from '@veduta/painter/models/houses/civic/blocks';
export * from '@veduta/painter/models/houses/civic/scheme';
export * from '@veduta/painter/models/houses/civic/spires';
export * from '@veduta/painter/models/houses/civic/storeys';
