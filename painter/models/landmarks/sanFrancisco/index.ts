export {coitTower} from '@veduta/painter/models/landmarks/sanFrancisco/coitTower';
export {goldenGateBridge} from '@veduta/painter/models/landmarks/sanFrancisco/goldenGateBridge';
export {transamericaPyramid} from '@veduta/painter/models/landmarks/sanFrancisco/transamericaPyramid';
