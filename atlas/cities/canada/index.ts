export {montreal} from '@veduta/atlas/cities/canada/montreal';
export {quebecCity} from '@veduta/atlas/cities/canada/quebecCity';
export {toronto} from '@veduta/atlas/cities/canada/toronto';
export {vancouver} from '@veduta/atlas/cities/canada/vancouver';
