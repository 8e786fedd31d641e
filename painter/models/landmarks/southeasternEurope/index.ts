export * as athens from '@veduta/painter/models/landmarks/southeasternEurope/athens';
export * as istanbul from '@veduta/painter/models/landmarks/southeasternEurope/istanbul';
