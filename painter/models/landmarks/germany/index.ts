export * as berlin from '@veduta/painter/models/landmarks/germany/berlin';
export * as cologne from '@veduta/painter/models/landmarks/germany/cologne';
export * as dresden from '@veduta/painter/models/landmarks/germany/dresden';
export * as hamburg from '@veduta/painter/models/landmarks/germany/hamburg';
export * as luebeck from '@veduta/painter/models/landmarks/germany/luebeck';
export * as munich from '@veduta/painter/models/landmarks/germany/munich';
export * as stuttgart from '@veduta/painter/models/landmarks/germany/stuttgart';
