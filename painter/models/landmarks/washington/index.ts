export {capitol} from '@veduta/painter/models/landmarks/washington/capitol';
export {washingtonMonument} from '@veduta/painter/models/landmarks/washington/washingtonMonument';
export {whiteHouse} from '@veduta/painter/models/landmarks/washington/whiteHouse';
