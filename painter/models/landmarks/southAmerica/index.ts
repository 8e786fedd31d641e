export * as bogota from '@veduta/painter/models/landmarks/southAmerica/bogota';
export * as buenosAires from '@veduta/painter/models/landmarks/southAmerica/buenosAires';
export * as lima from '@veduta/painter/models/landmarks/southAmerica/lima';
export * as santiago from '@veduta/painter/models/landmarks/southAmerica/santiago';
