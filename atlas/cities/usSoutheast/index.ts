export {atlanta} from '@veduta/atlas/cities/usSoutheast/atlanta';
export {miami} from '@veduta/atlas/cities/usSoutheast/miami';
export {newOrleans} from '@veduta/atlas/cities/usSoutheast/newOrleans';
