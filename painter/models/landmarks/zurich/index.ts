export {fraumuenster} from '@veduta/painter/models/landmarks/zurich/fraumuenster';
export {grossmuenster} from '@veduta/painter/models/landmarks/zurich/grossmuenster';
export {stPeter} from '@veduta/painter/models/landmarks/zurich/stPeter';
