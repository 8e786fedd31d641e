export {giantWheel} from '@veduta/painter/models/landmarks/vienna/giantWheel';
export {schoenbrunnPalace} from '@veduta/painter/models/landmarks/vienna/schoenbrunnPalace';
export {stStephensCathedral} from '@veduta/painter/models/landmarks/vienna/stStephensCathedral';
