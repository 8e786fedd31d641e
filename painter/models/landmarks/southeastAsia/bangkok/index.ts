export {democracyMonument} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/democracyMonument';
export {giantSwing} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/giantSwing';
export {goldenMount} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/goldenMount';
export {grandPalace} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/grandPalace';
export {mahanakhon} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/mahanakhon';
export {watArun} from '@veduta/painter/models/landmarks/southeastAsia/bangkok/watArun';
