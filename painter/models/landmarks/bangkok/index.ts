export {giantSwing} from '@veduta/painter/models/landmarks/bangkok/giantSwing';
export {grandPalace} from '@veduta/painter/models/landmarks/bangkok/grandPalace';
export {watArun} from '@veduta/painter/models/landmarks/bangkok/watArun';
