export {istiqlalMosque} from '@veduta/painter/models/landmarks/southeastAsia/jakarta/istiqlalMosque';
export {nationalMonument} from '@veduta/painter/models/landmarks/southeastAsia/jakarta/nationalMonument';
export {selamatDatangMonument} from '@veduta/painter/models/landmarks/southeastAsia/jakarta/selamatDatangMonument';
