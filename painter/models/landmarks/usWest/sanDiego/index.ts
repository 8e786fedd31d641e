export {californiaTower} from '@veduta/painter/models/landmarks/usWest/sanDiego/californiaTower';
export {coronadoBridge} from '@veduta/painter/models/landmarks/usWest/sanDiego/coronadoBridge';
export {hotelDelCoronado} from '@veduta/painter/models/landmarks/usWest/sanDiego/hotelDelCoronado';
