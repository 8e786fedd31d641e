export {christTheRedeemer} from '@veduta/painter/models/landmarks/brazil/rioDeJaneiro/christTheRedeemer';
export {lapaArches} from '@veduta/painter/models/landmarks/brazil/rioDeJaneiro/lapaArches';
export {sugarloaf} from '@veduta/painter/models/landmarks/brazil/rioDeJaneiro/sugarloaf';
