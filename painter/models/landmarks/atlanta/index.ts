export {bankOfAmericaPlaza} from '@veduta/painter/models/landmarks/atlanta/bankOfAmericaPlaza';
export {foxTheatre} from '@veduta/painter/models/landmarks/atlanta/foxTheatre';
export {stateCapitol} from '@veduta/painter/models/landmarks/atlanta/stateCapitol';
