export {giantSwing} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/giantSwing';
export {grandPalace} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/grandPalace';
export {watArun} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/watArun';
