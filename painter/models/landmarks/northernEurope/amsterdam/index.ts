export {canalRing} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/canalRing';
export {centralStation} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/centralStation';
export {deGooyerWindmill} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/deGooyerWindmill';
export {nemo} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/nemo';
export {rijksmuseum} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/rijksmuseum';
export {royalPalace} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/royalPalace';
export {westerkerk} from '@veduta/painter/models/landmarks/northernEurope/amsterdam/westerkerk';
