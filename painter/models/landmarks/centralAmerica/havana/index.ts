export {capitolio} from '@veduta/painter/models/landmarks/centralAmerica/havana/capitolio';
export {elMorro} from '@veduta/painter/models/landmarks/centralAmerica/havana/elMorro';
export {joseMartiMemorial} from '@veduta/painter/models/landmarks/centralAmerica/havana/joseMartiMemorial';
