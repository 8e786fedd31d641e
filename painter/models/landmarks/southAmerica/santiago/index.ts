export {granTorre} from '@veduta/painter/models/landmarks/southAmerica/santiago/granTorre';
export {laMoneda} from '@veduta/painter/models/landmarks/southAmerica/santiago/laMoneda';
export {sanCristobal} from '@veduta/painter/models/landmarks/southAmerica/santiago/sanCristobal';
