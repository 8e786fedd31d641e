export {delhi} from '@veduta/atlas/cities/southAsia/delhi';
export {hyderabad} from '@veduta/atlas/cities/southAsia/hyderabad';
export {jaipur} from '@veduta/atlas/cities/southAsia/jaipur';
export {madurai} from '@veduta/atlas/cities/southAsia/madurai';
export {mumbai} from '@veduta/atlas/cities/southAsia/mumbai';
