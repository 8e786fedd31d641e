export {jemaaElFna} from '@veduta/painter/models/landmarks/africa/marrakesh/jemaaElFna';
export {koutoubia} from '@veduta/painter/models/landmarks/africa/marrakesh/koutoubia';
export {menara} from '@veduta/painter/models/landmarks/africa/marrakesh/menara';
