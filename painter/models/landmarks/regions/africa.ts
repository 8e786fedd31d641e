export * as cairo from '@veduta/painter/models/landmarks/cairo';
export * as capeTown from '@veduta/painter/models/landmarks/capeTown';
export * as marrakesh from '@veduta/painter/models/landmarks/marrakesh';
export * as nairobi from '@veduta/painter/models/landmarks/nairobi';
