export {capitolio} from '@veduta/painter/models/landmarks/havana/capitolio';
export {elMorro} from '@veduta/painter/models/landmarks/havana/elMorro';
export {joseMartiMemorial} from '@veduta/painter/models/landmarks/havana/joseMartiMemorial';
