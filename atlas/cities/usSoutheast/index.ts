export {atlanta} from '@veduta/atlas/cities/usSoutheast/atlanta';
export {buxton} from '@veduta/atlas/cities/usSoutheast/buxton';
export {miami} from '@veduta/atlas/cities/usSoutheast/miami';
export {nashville} from '@veduta/atlas/cities/usSoutheast/nashville';
export {newOrleans} from '@veduta/atlas/cities/usSoutheast/newOrleans';
