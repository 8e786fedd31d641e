export {granTorre} from '@veduta/painter/models/landmarks/santiago/granTorre';
export {laMoneda} from '@veduta/painter/models/landmarks/santiago/laMoneda';
export {sanCristobal} from '@veduta/painter/models/landmarks/santiago/sanCristobal';
