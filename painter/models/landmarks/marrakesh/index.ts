export {jemaaElFna} from '@veduta/painter/models/landmarks/marrakesh/jemaaElFna';
export {koutoubia} from '@veduta/painter/models/landmarks/marrakesh/koutoubia';
export {menara} from '@veduta/painter/models/landmarks/marrakesh/menara';
