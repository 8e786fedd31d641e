export {christTheRedeemer} from '@veduta/painter/models/landmarks/rioDeJaneiro/christTheRedeemer';
export {lapaArches} from '@veduta/painter/models/landmarks/rioDeJaneiro/lapaArches';
export {sugarloaf} from '@veduta/painter/models/landmarks/rioDeJaneiro/sugarloaf';
