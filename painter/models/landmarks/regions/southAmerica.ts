export * as bogota from '@veduta/painter/models/landmarks/bogota';
export * as buenosAires from '@veduta/painter/models/landmarks/buenosAires';
export * as lima from '@veduta/painter/models/landmarks/lima';
export * as rioDeJaneiro from '@veduta/painter/models/landmarks/rioDeJaneiro';
export * as santiago from '@veduta/painter/models/landmarks/santiago';
export * as saoPaulo from '@veduta/painter/models/landmarks/saoPaulo';
