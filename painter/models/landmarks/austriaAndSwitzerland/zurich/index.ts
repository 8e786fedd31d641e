export {fraumuenster} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zurich/fraumuenster';
export {grossmuenster} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zurich/grossmuenster';
export {stPeter} from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zurich/stPeter';
