export {bankOfAmericaPlaza} from '@veduta/painter/models/landmarks/usSoutheast/atlanta/bankOfAmericaPlaza';
export {foxTheatre} from '@veduta/painter/models/landmarks/usSoutheast/atlanta/foxTheatre';
export {stateCapitol} from '@veduta/painter/models/landmarks/usSoutheast/atlanta/stateCapitol';
