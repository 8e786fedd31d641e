export {cityHall} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/cityHall';
export {danubeTower} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/danubeTower';
export {giantWheel} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/giantWheel';
export {hofburg} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/hofburg';
export {karlskirche} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/karlskirche';
export {schoenbrunnPalace} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/schoenbrunnPalace';
export {stStephensCathedral} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/stStephensCathedral';
