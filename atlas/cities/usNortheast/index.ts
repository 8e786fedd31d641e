export {boston} from '@veduta/atlas/cities/usNortheast/boston';
export {newYork} from '@veduta/atlas/cities/usNortheast/newYork';
export {philadelphia} from '@veduta/atlas/cities/usNortheast/philadelphia';
export {pittsburgh} from '@veduta/atlas/cities/usNortheast/pittsburgh';
export {washington} from '@veduta/atlas/cities/usNortheast/washington';
