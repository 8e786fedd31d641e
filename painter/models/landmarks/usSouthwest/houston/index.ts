export {astrodome} from '@veduta/painter/models/landmarks/usSouthwest/houston/astrodome';
export {spaceCenter} from '@veduta/painter/models/landmarks/usSouthwest/houston/spaceCenter';
export {williamsTower} from '@veduta/painter/models/landmarks/usSouthwest/houston/williamsTower';
