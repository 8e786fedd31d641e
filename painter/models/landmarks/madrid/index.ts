export {cibelesPalace} from '@veduta/painter/models/landmarks/madrid/cibelesPalace';
export {metropolisBuilding} from '@veduta/painter/models/landmarks/madrid/metropolisBuilding';
export {puertaDeAlcala} from '@veduta/painter/models/landmarks/madrid/puertaDeAlcala';
