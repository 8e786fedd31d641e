export {cairoTower} from '@veduta/painter/models/landmarks/cairo/cairoTower';
export {citadel} from '@veduta/painter/models/landmarks/cairo/citadel';
export {pyramids} from '@veduta/painter/models/landmarks/cairo/pyramids';
