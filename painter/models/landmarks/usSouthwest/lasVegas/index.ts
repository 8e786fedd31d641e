export {bellagioFountains} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/bellagioFountains';
export {luxorPyramid} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/luxorPyramid';
export {stratosphereTower} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/stratosphereTower';
