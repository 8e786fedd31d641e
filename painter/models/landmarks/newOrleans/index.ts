export {laBrancheHouse} from '@veduta/painter/models/landmarks/newOrleans/laBrancheHouse';
export {stLouisCathedral} from '@veduta/painter/models/landmarks/newOrleans/stLouisCathedral';
export {superdome} from '@veduta/painter/models/landmarks/newOrleans/superdome';
