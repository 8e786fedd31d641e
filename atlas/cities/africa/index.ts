export {cairo} from '@veduta/atlas/cities/africa/cairo';
export {capeTown} from '@veduta/atlas/cities/africa/capeTown';
export {marrakesh} from '@veduta/atlas/cities/africa/marrakesh';
export {nairobi} from '@veduta/atlas/cities/africa/nairobi';
