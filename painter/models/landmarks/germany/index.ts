export * as berlin from '@veduta/painter/models/landmarks/germany/berlin';
export * as cologne from '@veduta/painter/models/landmarks/germany/cologne';
export * as hamburg from '@veduta/painter/models/landmarks/germany/hamburg';
export * as munich from '@veduta/painter/models/landmarks/germany/munich';
