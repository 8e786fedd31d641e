export {delhi} from '@veduta/atlas/cities/southAsia/delhi';
export {mumbai} from '@veduta/atlas/cities/southAsia/mumbai';
