export {brandenburgGate} from '@veduta/painter/models/landmarks/germany/berlin/brandenburgGate';
export {reichstag} from '@veduta/painter/models/landmarks/germany/berlin/reichstag';
export {tvTower} from '@veduta/painter/models/landmarks/germany/berlin/tvTower';
