export {bellagioFountains} from '@veduta/painter/models/landmarks/lasVegas/bellagioFountains';
export {luxorPyramid} from '@veduta/painter/models/landmarks/lasVegas/luxorPyramid';
export {stratosphereTower} from '@veduta/painter/models/landmarks/lasVegas/stratosphereTower';
