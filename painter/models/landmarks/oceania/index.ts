export * as auckland from '@veduta/painter/models/landmarks/oceania/auckland';
export * as melbourne from '@veduta/painter/models/landmarks/oceania/melbourne';
export * as sydney from '@veduta/painter/models/landmarks/oceania/sydney';
