export {brussels} from '@veduta/atlas/cities/franceAndBelgium/brussels';
export {lyon} from '@veduta/atlas/cities/franceAndBelgium/lyon';
export {paris} from '@veduta/atlas/cities/franceAndBelgium/paris';
