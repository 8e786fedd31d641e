export * as amsterdam from '@veduta/painter/models/landmarks/northernEurope/amsterdam';
export * as copenhagen from '@veduta/painter/models/landmarks/northernEurope/copenhagen';
export * as helsinki from '@veduta/painter/models/landmarks/northernEurope/helsinki';
export * as malmoe from '@veduta/painter/models/landmarks/northernEurope/malmoe';
export * as reykjavik from '@veduta/painter/models/landmarks/northernEurope/reykjavik';
export * as stockholm from '@veduta/painter/models/landmarks/northernEurope/stockholm';
export * as tallinn from '@veduta/painter/models/landmarks/northernEurope/tallinn';
