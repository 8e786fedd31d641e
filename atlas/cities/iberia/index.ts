export {barcelona} from '@veduta/atlas/cities/iberia/barcelona';
export {lisbon} from '@veduta/atlas/cities/iberia/lisbon';
export {madrid} from '@veduta/atlas/cities/iberia/madrid';
