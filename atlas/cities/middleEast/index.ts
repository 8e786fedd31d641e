export {dubai} from '@veduta/atlas/cities/middleEast/dubai';
export {riyadh} from '@veduta/atlas/cities/middleEast/riyadh';
