export * as boston from '@veduta/painter/models/landmarks/usNortheast/boston';
export * as newYork from '@veduta/painter/models/landmarks/usNortheast/newYork';
export * as philadelphia from '@veduta/painter/models/landmarks/usNortheast/philadelphia';
export * as pittsburgh from '@veduta/painter/models/landmarks/usNortheast/pittsburgh';
export * as washington from '@veduta/painter/models/landmarks/usNortheast/washington';
