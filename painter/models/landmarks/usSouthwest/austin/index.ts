export {congressAvenueBridge} from '@veduta/painter/models/landmarks/usSouthwest/austin/congressAvenueBridge';
export {stateCapitol} from '@veduta/painter/models/landmarks/usSouthwest/austin/stateCapitol';
export {universityTower} from '@veduta/painter/models/landmarks/usSouthwest/austin/universityTower';
