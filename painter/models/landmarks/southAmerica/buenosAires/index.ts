export {casaRosada} from '@veduta/painter/models/landmarks/southAmerica/buenosAires/casaRosada';
export {obelisco} from '@veduta/painter/models/landmarks/southAmerica/buenosAires/obelisco';
export {puenteDeLaMujer} from '@veduta/painter/models/landmarks/southAmerica/buenosAires/puenteDeLaMujer';
