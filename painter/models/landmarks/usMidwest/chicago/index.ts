export {cloudGate} from '@veduta/painter/models/landmarks/usMidwest/chicago/cloudGate';
export {marinaCity} from '@veduta/painter/models/landmarks/usMidwest/chicago/marinaCity';
export {willisTower} from '@veduta/painter/models/landmarks/usMidwest/chicago/willisTower';
