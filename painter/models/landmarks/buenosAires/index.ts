export {casaRosada} from '@veduta/painter/models/landmarks/buenosAires/casaRosada';
export {obelisco} from '@veduta/painter/models/landmarks/buenosAires/obelisco';
export {puenteDeLaMujer} from '@veduta/painter/models/landmarks/buenosAires/puenteDeLaMujer';
