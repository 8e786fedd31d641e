export {angelOfIndependence} from '@veduta/painter/models/landmarks/mexicoCity/angelOfIndependence';
export {bellasArtes} from '@veduta/painter/models/landmarks/mexicoCity/bellasArtes';
export {metropolitanCathedral} from '@veduta/painter/models/landmarks/mexicoCity/metropolitanCathedral';
