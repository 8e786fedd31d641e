export {rioDeJaneiro} from '@veduta/atlas/cities/brazil/rioDeJaneiro';
export {saoPaulo} from '@veduta/atlas/cities/brazil/saoPaulo';
