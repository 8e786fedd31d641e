export {milan} from '@veduta/atlas/cities/italy/milan';
export {rome} from '@veduta/atlas/cities/italy/rome';
export {venice} from '@veduta/atlas/cities/italy/venice';
