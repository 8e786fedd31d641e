export {arcDeTriomf} from '@veduta/painter/models/landmarks/iberia/barcelona/arcDeTriomf';
export {casaBatllo} from '@veduta/painter/models/landmarks/iberia/barcelona/casaBatllo';
export {casaMila} from '@veduta/painter/models/landmarks/iberia/barcelona/casaMila';
export {columbusMonument} from '@veduta/painter/models/landmarks/iberia/barcelona/columbusMonument';
export {palauNacional} from '@veduta/painter/models/landmarks/iberia/barcelona/palauNacional';
export {parkGuell} from '@veduta/painter/models/landmarks/iberia/barcelona/parkGuell';
export {sagradaFamilia} from '@veduta/painter/models/landmarks/iberia/barcelona/sagradaFamilia';
export {torreGlories} from '@veduta/painter/models/landmarks/iberia/barcelona/torreGlories';
