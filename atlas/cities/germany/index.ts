export {berlin} from '@veduta/atlas/cities/germany/berlin';
export {cologne} from '@veduta/atlas/cities/germany/cologne';
export {hamburg} from '@veduta/atlas/cities/germany/hamburg';
export {munich} from '@veduta/atlas/cities/germany/munich';
