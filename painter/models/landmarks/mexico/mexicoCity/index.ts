export {angelOfIndependence} from '@veduta/painter/models/landmarks/mexico/mexicoCity/angelOfIndependence';
export {bellasArtes} from '@veduta/painter/models/landmarks/mexico/mexicoCity/bellasArtes';
export {metropolitanCathedral} from '@veduta/painter/models/landmarks/mexico/mexicoCity/metropolitanCathedral';
