export {barcelona} from '@veduta/atlas/cities/iberia/barcelona';
export {bilbao} from '@veduta/atlas/cities/iberia/bilbao';
export {lisbon} from '@veduta/atlas/cities/iberia/lisbon';
export {madrid} from '@veduta/atlas/cities/iberia/madrid';
export {porto} from '@veduta/atlas/cities/iberia/porto';
export {segovia} from '@veduta/atlas/cities/iberia/segovia';
export {seville} from '@veduta/atlas/cities/iberia/seville';
