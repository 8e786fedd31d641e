export * as cairo from '@veduta/painter/models/landmarks/africa/cairo';
export * as capeTown from '@veduta/painter/models/landmarks/africa/capeTown';
export * as marrakesh from '@veduta/painter/models/landmarks/africa/marrakesh';
export * as nairobi from '@veduta/painter/models/landmarks/africa/nairobi';
