export {brandenburgGate} from '@veduta/painter/models/landmarks/berlin/brandenburgGate';
export {reichstag} from '@veduta/painter/models/landmarks/berlin/reichstag';
export {tvTower} from '@veduta/painter/models/landmarks/berlin/tvTower';
