export {californiaTower} from '@veduta/painter/models/landmarks/sanDiego/californiaTower';
export {coronadoBridge} from '@veduta/painter/models/landmarks/sanDiego/coronadoBridge';
export {hotelDelCoronado} from '@veduta/painter/models/landmarks/sanDiego/hotelDelCoronado';
