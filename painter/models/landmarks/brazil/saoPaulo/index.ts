export {copan} from '@veduta/painter/models/landmarks/brazil/saoPaulo/copan';
export {masp} from '@veduta/painter/models/landmarks/brazil/saoPaulo/masp';
export {ponteEstaiada} from '@veduta/painter/models/landmarks/brazil/saoPaulo/ponteEstaiada';
