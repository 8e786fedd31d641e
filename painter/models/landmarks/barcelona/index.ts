export {casaBatllo} from '@veduta/painter/models/landmarks/barcelona/casaBatllo';
export {parkGuell} from '@veduta/painter/models/landmarks/barcelona/parkGuell';
export {sagradaFamilia} from '@veduta/painter/models/landmarks/barcelona/sagradaFamilia';
