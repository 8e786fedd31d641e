export {florence} from '@veduta/atlas/cities/italy/florence';
export {milan} from '@veduta/atlas/cities/italy/milan';
export {pisa} from '@veduta/atlas/cities/italy/pisa';
export {rome} from '@veduta/atlas/cities/italy/rome';
export {turin} from '@veduta/atlas/cities/italy/turin';
export {venice} from '@veduta/atlas/cities/italy/venice';
