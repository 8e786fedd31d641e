export * as atlanta from '@veduta/painter/models/landmarks/usSoutheast/atlanta';
export * as miami from '@veduta/painter/models/landmarks/usSoutheast/miami';
export * as newOrleans from '@veduta/painter/models/landmarks/usSoutheast/newOrleans';
