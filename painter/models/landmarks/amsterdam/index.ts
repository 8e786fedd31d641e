export {deGooyer} from '@veduta/painter/models/landmarks/amsterdam/deGooyer';
export {rijksmuseum} from '@veduta/painter/models/landmarks/amsterdam/rijksmuseum';
export {westerkerk} from '@veduta/painter/models/landmarks/amsterdam/westerkerk';
