export {cloudGate} from '@veduta/painter/models/landmarks/chicago/cloudGate';
export {marinaCity} from '@veduta/painter/models/landmarks/chicago/marinaCity';
export {willisTower} from '@veduta/painter/models/landmarks/chicago/willisTower';
