export {berlin} from '@veduta/atlas/cities/germany/berlin';
export {cologne} from '@veduta/atlas/cities/germany/cologne';
export {dresden} from '@veduta/atlas/cities/germany/dresden';
export {hamburg} from '@veduta/atlas/cities/germany/hamburg';
export {luebeck} from '@veduta/atlas/cities/germany/luebeck';
export {munich} from '@veduta/atlas/cities/germany/munich';
export {stuttgart} from '@veduta/atlas/cities/germany/stuttgart';
