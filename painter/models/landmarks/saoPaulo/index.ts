export {copan} from '@veduta/painter/models/landmarks/saoPaulo/copan';
export {masp} from '@veduta/painter/models/landmarks/saoPaulo/masp';
export {ponteEstaiada} from '@veduta/painter/models/landmarks/saoPaulo/ponteEstaiada';
