export {chicago} from '@veduta/atlas/cities/usMidwest/chicago';
export {columbus} from '@veduta/atlas/cities/usMidwest/columbus';
export {detroit} from '@veduta/atlas/cities/usMidwest/detroit';
export {duluth} from '@veduta/atlas/cities/usMidwest/duluth';
export {indianapolis} from '@veduta/atlas/cities/usMidwest/indianapolis';
export {madison} from '@veduta/atlas/cities/usMidwest/madison';
export {stLouis} from '@veduta/atlas/cities/usMidwest/stLouis';
