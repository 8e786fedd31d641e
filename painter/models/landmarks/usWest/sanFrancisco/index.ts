export {alcatraz} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/alcatraz';
export {coitTower} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/coitTower';
export {ferryBuilding} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/ferryBuilding';
export {goldenGateBridge} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/goldenGateBridge';
export {paintedLadies} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/paintedLadies';
export {palaceOfFineArts} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/palaceOfFineArts';
export {transamericaPyramid} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/transamericaPyramid';
