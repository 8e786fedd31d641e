export {vienna} from '@veduta/atlas/cities/austriaAndSwitzerland/vienna';
export {zurich} from '@veduta/atlas/cities/austriaAndSwitzerland/zurich';
