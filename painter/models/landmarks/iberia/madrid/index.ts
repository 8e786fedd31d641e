export {cibelesPalace} from '@veduta/painter/models/landmarks/iberia/madrid/cibelesPalace';
export {metropolisBuilding} from '@veduta/painter/models/landmarks/iberia/madrid/metropolisBuilding';
export {puertaDeAlcala} from '@veduta/painter/models/landmarks/iberia/madrid/puertaDeAlcala';
