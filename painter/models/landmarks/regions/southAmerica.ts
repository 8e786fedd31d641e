export * as rioDeJaneiro from '@veduta/painter/models/landmarks/rioDeJaneiro';
