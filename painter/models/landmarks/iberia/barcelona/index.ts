export {casaBatllo} from '@veduta/painter/models/landmarks/iberia/barcelona/casaBatllo';
export {parkGuell} from '@veduta/painter/models/landmarks/iberia/barcelona/parkGuell';
export {sagradaFamilia} from '@veduta/painter/models/landmarks/iberia/barcelona/sagradaFamilia';
