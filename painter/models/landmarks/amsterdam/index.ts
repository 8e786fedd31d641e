export {canalRing} from '@veduta/painter/models/landmarks/amsterdam/canalRing';
export {rijksmuseum} from '@veduta/painter/models/landmarks/amsterdam/rijksmuseum';
export {westerkerk} from '@veduta/painter/models/landmarks/amsterdam/westerkerk';
