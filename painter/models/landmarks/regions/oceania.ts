export * as auckland from '@veduta/painter/models/landmarks/auckland';
export * as melbourne from '@veduta/painter/models/landmarks/melbourne';
export * as sydney from '@veduta/painter/models/landmarks/sydney';
