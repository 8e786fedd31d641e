export {burjAlArab} from '@veduta/painter/models/landmarks/dubai/burjAlArab';
export {burjKhalifa} from '@veduta/painter/models/landmarks/dubai/burjKhalifa';
export {museumOfTheFuture} from '@veduta/painter/models/landmarks/dubai/museumOfTheFuture';
