export {cibelesPalace} from '@veduta/painter/models/landmarks/iberia/madrid/cibelesPalace';
export {gateOfEurope} from '@veduta/painter/models/landmarks/iberia/madrid/gateOfEurope';
export {lasVentas} from '@veduta/painter/models/landmarks/iberia/madrid/lasVentas';
export {metropolisBuilding} from '@veduta/painter/models/landmarks/iberia/madrid/metropolisBuilding';
export {plazaMayor} from '@veduta/painter/models/landmarks/iberia/madrid/plazaMayor';
export {puertaDeAlcala} from '@veduta/painter/models/landmarks/iberia/madrid/puertaDeAlcala';
export {royalPalace} from '@veduta/painter/models/landmarks/iberia/madrid/royalPalace';
