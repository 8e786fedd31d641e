export {canalRing} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/canalRing';
export {rijksmuseum} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/rijksmuseum';
export {westerkerk} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/westerkerk';
