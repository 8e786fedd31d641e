export * as dublin from '@veduta/painter/models/landmarks/britainAndIreland/dublin';
export * as edinburgh from '@veduta/painter/models/landmarks/britainAndIreland/edinburgh';
export * as london from '@veduta/painter/models/landmarks/britainAndIreland/london';
export * as manchester from '@veduta/painter/models/landmarks/britainAndIreland/manchester';
