export {monserrate} from '@veduta/painter/models/landmarks/southAmerica/bogota/monserrate';
export {primatialCathedral} from '@veduta/painter/models/landmarks/southAmerica/bogota/primatialCathedral';
export {torreColpatria} from '@veduta/painter/models/landmarks/southAmerica/bogota/torreColpatria';
