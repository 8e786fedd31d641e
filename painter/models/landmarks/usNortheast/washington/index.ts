export {capitol} from '@veduta/painter/models/landmarks/usNortheast/washington/capitol';
export {washingtonMonument} from '@veduta/painter/models/landmarks/usNortheast/washington/washingtonMonument';
export {whiteHouse} from '@veduta/painter/models/landmarks/usNortheast/washington/whiteHouse';
