export {angelOfIndependence} from '@veduta/painter/models/landmarks/mexico/mexicoCity/angelOfIndependence';
export {bellasArtes} from '@veduta/painter/models/landmarks/mexico/mexicoCity/bellasArtes';
export {casaAzul} from '@veduta/painter/models/landmarks/mexico/mexicoCity/casaAzul';
export {chapultepecCastle} from '@veduta/painter/models/landmarks/mexico/mexicoCity/chapultepecCastle';
export {guadalupeBasilica} from '@veduta/painter/models/landmarks/mexico/mexicoCity/guadalupeBasilica';
export {metropolitanCathedral} from '@veduta/painter/models/landmarks/mexico/mexicoCity/metropolitanCathedral';
export {revolutionMonument} from '@veduta/painter/models/landmarks/mexico/mexicoCity/revolutionMonument';
export {soumayaMuseum} from '@veduta/painter/models/landmarks/mexico/mexicoCity/soumayaMuseum';
