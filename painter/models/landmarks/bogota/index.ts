export {monserrate} from '@veduta/painter/models/landmarks/bogota/monserrate';
export {primatialCathedral} from '@veduta/painter/models/landmarks/bogota/primatialCathedral';
export {torreColpatria} from '@veduta/painter/models/landmarks/bogota/torreColpatria';
