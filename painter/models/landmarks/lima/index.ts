export {cathedral} from '@veduta/painter/models/landmarks/lima/cathedral';
export {huacaPucllana} from '@veduta/painter/models/landmarks/lima/huacaPucllana';
export {laMarinaLighthouse} from '@veduta/painter/models/landmarks/lima/laMarinaLighthouse';
