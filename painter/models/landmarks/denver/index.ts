export {blueBear} from '@veduta/painter/models/landmarks/denver/blueBear';
export {stateCapitol} from '@veduta/painter/models/landmarks/denver/stateCapitol';
export {unionStation} from '@veduta/painter/models/landmarks/denver/unionStation';
