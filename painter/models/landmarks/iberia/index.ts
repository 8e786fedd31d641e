export * as barcelona from '@veduta/painter/models/landmarks/iberia/barcelona';
export * as bilbao from '@veduta/painter/models/landmarks/iberia/bilbao';
export * as lisbon from '@veduta/painter/models/landmarks/iberia/lisbon';
export * as madrid from '@veduta/painter/models/landmarks/iberia/madrid';
export * as porto from '@veduta/painter/models/landmarks/iberia/porto';
export * as segovia from '@veduta/painter/models/landmarks/iberia/segovia';
export * as seville from '@veduta/painter/models/landmarks/iberia/seville';
