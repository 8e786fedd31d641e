export {astrodome} from '@veduta/painter/models/landmarks/houston/astrodome';
export {spaceCenter} from '@veduta/painter/models/landmarks/houston/spaceCenter';
export {williamsTower} from '@veduta/painter/models/landmarks/houston/williamsTower';
