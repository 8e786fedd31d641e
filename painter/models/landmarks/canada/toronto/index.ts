export {casaLoma} from '@veduta/painter/models/landmarks/canada/toronto/casaLoma';
export {cityHall} from '@veduta/painter/models/landmarks/canada/toronto/cityHall';
export {cnTower} from '@veduta/painter/models/landmarks/canada/toronto/cnTower';
