export {burjAlArab} from '@veduta/painter/models/landmarks/middleEast/dubai/burjAlArab';
export {burjKhalifa} from '@veduta/painter/models/landmarks/middleEast/dubai/burjKhalifa';
export {museumOfTheFuture} from '@veduta/painter/models/landmarks/middleEast/dubai/museumOfTheFuture';
