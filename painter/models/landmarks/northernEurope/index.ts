export * as amsterdam from '@veduta/painter/models/landmarks/northernEurope/amsterdam';
export * as copenhagen from '@veduta/painter/models/landmarks/northernEurope/copenhagen';
export * as stockholm from '@veduta/painter/models/landmarks/northernEurope/stockholm';
