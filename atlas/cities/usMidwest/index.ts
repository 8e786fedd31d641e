export {chicago} from '@veduta/atlas/cities/usMidwest/chicago';
export {stLouis} from '@veduta/atlas/cities/usMidwest/stLouis';
