export {laBrancheHouse} from '@veduta/painter/models/landmarks/usSoutheast/newOrleans/laBrancheHouse';
export {stLouisCathedral} from '@veduta/painter/models/landmarks/usSoutheast/newOrleans/stLouisCathedral';
export {superdome} from '@veduta/painter/models/landmarks/usSoutheast/newOrleans/superdome';
