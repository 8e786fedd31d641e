export {auckland} from '@veduta/atlas/cities/oceania/auckland';
export {melbourne} from '@veduta/atlas/cities/oceania/melbourne';
export {sydney} from '@veduta/atlas/cities/oceania/sydney';
