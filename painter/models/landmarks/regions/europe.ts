export * as dublin from '@veduta/painter/models/landmarks/dublin';
export * as edinburgh from '@veduta/painter/models/landmarks/edinburgh';
export * as london from '@veduta/painter/models/landmarks/london';
export * as manchester from '@veduta/painter/models/landmarks/manchester';
export * as paris from '@veduta/painter/models/landmarks/paris';
