export {atlantis} from '@veduta/painter/models/landmarks/middleEast/dubai/atlantis';
export {burjAlArab} from '@veduta/painter/models/landmarks/middleEast/dubai/burjAlArab';
export {burjKhalifa} from '@veduta/painter/models/landmarks/middleEast/dubai/burjKhalifa';
export {cayanTower} from '@veduta/painter/models/landmarks/middleEast/dubai/cayanTower';
export {dubaiFrame} from '@veduta/painter/models/landmarks/middleEast/dubai/dubaiFrame';
export {emiratesTowers} from '@veduta/painter/models/landmarks/middleEast/dubai/emiratesTowers';
export {museumOfTheFuture} from '@veduta/painter/models/landmarks/middleEast/dubai/museumOfTheFuture';
