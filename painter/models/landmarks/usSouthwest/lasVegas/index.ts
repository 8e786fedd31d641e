export {bellagioFountains} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/bellagioFountains';
export {highRoller} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/highRoller';
export {luxorPyramid} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/luxorPyramid';
export {parisLasVegas} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/parisLasVegas';
export {sphere} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/sphere';
export {stratosphereTower} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/stratosphereTower';
export {welcomeSign} from '@veduta/painter/models/landmarks/usSouthwest/lasVegas/welcomeSign';
