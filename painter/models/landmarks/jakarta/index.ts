export {istiqlalMosque} from '@veduta/painter/models/landmarks/jakarta/istiqlalMosque';
export {nationalMonument} from '@veduta/painter/models/landmarks/jakarta/nationalMonument';
export {selamatDatangMonument} from '@veduta/painter/models/landmarks/jakarta/selamatDatangMonument';
