export {casaLoma} from '@veduta/painter/models/landmarks/canada/toronto/casaLoma';
export {cityHall} from '@veduta/painter/models/landmarks/canada/toronto/cityHall';
export {cnTower} from '@veduta/painter/models/landmarks/canada/toronto/cnTower';
export {gooderhamBuilding} from '@veduta/painter/models/landmarks/canada/toronto/gooderhamBuilding';
export {rogersCentre} from '@veduta/painter/models/landmarks/canada/toronto/rogersCentre';
export {royalOntarioMuseum} from '@veduta/painter/models/landmarks/canada/toronto/royalOntarioMuseum';
