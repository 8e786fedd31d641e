export * as athens from '@veduta/painter/models/landmarks/southeasternEurope/athens';
export * as bled from '@veduta/painter/models/landmarks/southeasternEurope/bled';
export * as edirne from '@veduta/painter/models/landmarks/southeasternEurope/edirne';
export * as istanbul from '@veduta/painter/models/landmarks/southeasternEurope/istanbul';
