export {arches} from '@veduta/painter/models/landmarks/mexico/guadalajara/arches';
export {cathedral} from '@veduta/painter/models/landmarks/mexico/guadalajara/cathedral';
export {minerva} from '@veduta/painter/models/landmarks/mexico/guadalajara/minerva';
