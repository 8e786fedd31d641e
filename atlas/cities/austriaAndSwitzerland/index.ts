export {vienna} from '@veduta/atlas/cities/austriaAndSwitzerland/vienna';
export {zermatt} from '@veduta/atlas/cities/austriaAndSwitzerland/zermatt';
export {zurich} from '@veduta/atlas/cities/austriaAndSwitzerland/zurich';
