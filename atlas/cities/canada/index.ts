export {montreal} from '@veduta/atlas/cities/canada/montreal';
export {toronto} from '@veduta/atlas/cities/canada/toronto';
export {vancouver} from '@veduta/atlas/cities/canada/vancouver';
