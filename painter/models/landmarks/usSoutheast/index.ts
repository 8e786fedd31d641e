export * as atlanta from '@veduta/painter/models/landmarks/usSoutheast/atlanta';
export * as buxton from '@veduta/painter/models/landmarks/usSoutheast/buxton';
export * as miami from '@veduta/painter/models/landmarks/usSoutheast/miami';
export * as nashville from '@veduta/painter/models/landmarks/usSoutheast/nashville';
export * as newOrleans from '@veduta/painter/models/landmarks/usSoutheast/newOrleans';
