export {congressAvenueBridge} from '@veduta/painter/models/landmarks/austin/congressAvenueBridge';
export {stateCapitol} from '@veduta/painter/models/landmarks/austin/stateCapitol';
export {universityTower} from '@veduta/painter/models/landmarks/austin/universityTower';
