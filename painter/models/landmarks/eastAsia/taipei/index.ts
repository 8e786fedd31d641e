export {chiangKaiShekMemorialHall} from '@veduta/painter/models/landmarks/eastAsia/taipei/chiangKaiShekMemorialHall';
export {grandHotel} from '@veduta/painter/models/landmarks/eastAsia/taipei/grandHotel';
export {taipei101} from '@veduta/painter/models/landmarks/eastAsia/taipei/taipei101';
