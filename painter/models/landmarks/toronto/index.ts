export {casaLoma} from '@veduta/painter/models/landmarks/toronto/casaLoma';
export {cityHall} from '@veduta/painter/models/landmarks/toronto/cityHall';
export {cnTower} from '@veduta/painter/models/landmarks/toronto/cnTower';
