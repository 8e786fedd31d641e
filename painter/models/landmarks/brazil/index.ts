export * as rioDeJaneiro from '@veduta/painter/models/landmarks/brazil/rioDeJaneiro';
export * as saoPaulo from '@veduta/painter/models/landmarks/brazil/saoPaulo';
