export {fraumuenster} from '@veduta/painter/models/landmarks/zurich/fraumuenster';
export {grossmuenster} from '@veduta/painter/models/landmarks/zurich/grossmuenster';
export {operaHouse} from '@veduta/painter/models/landmarks/zurich/operaHouse';
