export {chiangKaiShekMemorialHall} from '@veduta/painter/models/landmarks/taipei/chiangKaiShekMemorialHall';
export {grandHotel} from '@veduta/painter/models/landmarks/taipei/grandHotel';
export {taipei101} from '@veduta/painter/models/landmarks/taipei/taipei101';
