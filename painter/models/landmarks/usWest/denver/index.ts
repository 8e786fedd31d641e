export {blueBear} from '@veduta/painter/models/landmarks/usWest/denver/blueBear';
export {stateCapitol} from '@veduta/painter/models/landmarks/usWest/denver/stateCapitol';
export {unionStation} from '@veduta/painter/models/landmarks/usWest/denver/unionStation';
