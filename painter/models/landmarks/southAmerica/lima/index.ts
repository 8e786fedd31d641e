export {cathedral} from '@veduta/painter/models/landmarks/southAmerica/lima/cathedral';
export {laMarinaLighthouse} from '@veduta/painter/models/landmarks/southAmerica/lima/laMarinaLighthouse';
export {municipalPalace} from '@veduta/painter/models/landmarks/southAmerica/lima/municipalPalace';
