export {cairoTower} from '@veduta/painter/models/landmarks/africa/cairo/cairoTower';
export {citadel} from '@veduta/painter/models/landmarks/africa/cairo/citadel';
export {pyramids} from '@veduta/painter/models/landmarks/africa/cairo/pyramids';
