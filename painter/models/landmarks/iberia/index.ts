export * as barcelona from '@veduta/painter/models/landmarks/iberia/barcelona';
export * as lisbon from '@veduta/painter/models/landmarks/iberia/lisbon';
export * as madrid from '@veduta/painter/models/landmarks/iberia/madrid';
