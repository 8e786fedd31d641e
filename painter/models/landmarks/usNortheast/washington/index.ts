export {capitol} from '@veduta/painter/models/landmarks/usNortheast/washington/capitol';
export {jeffersonMemorial} from '@veduta/painter/models/landmarks/usNortheast/washington/jeffersonMemorial';
export {lincolnMemorial} from '@veduta/painter/models/landmarks/usNortheast/washington/lincolnMemorial';
export {nationalCathedral} from '@veduta/painter/models/landmarks/usNortheast/washington/nationalCathedral';
export {smithsonianCastle} from '@veduta/painter/models/landmarks/usNortheast/washington/smithsonianCastle';
export {washingtonMonument} from '@veduta/painter/models/landmarks/usNortheast/washington/washingtonMonument';
export {whiteHouse} from '@veduta/painter/models/landmarks/usNortheast/washington/whiteHouse';
