export {giantWheel} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/giantWheel';
export {schoenbrunnPalace} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/schoenbrunnPalace';
export {stStephensCathedral} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna/stStephensCathedral';
