export {cathedral} from '@veduta/painter/models/landmarks/lima/cathedral';
export {laMarinaLighthouse} from '@veduta/painter/models/landmarks/lima/laMarinaLighthouse';
export {municipalPalace} from '@veduta/painter/models/landmarks/lima/municipalPalace';
