export {coitTower} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/coitTower';
export {goldenGateBridge} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/goldenGateBridge';
export {transamericaPyramid} from '@veduta/painter/models/landmarks/usWest/sanFrancisco/transamericaPyramid';
