export {arches} from '@veduta/painter/models/landmarks/guadalajara/arches';
export {cathedral} from '@veduta/painter/models/landmarks/guadalajara/cathedral';
export {minerva} from '@veduta/painter/models/landmarks/guadalajara/minerva';
