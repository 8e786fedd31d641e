export {buschStadium} from '@veduta/painter/models/landmarks/usMidwest/stLouis/buschStadium';
export {gatewayArch} from '@veduta/painter/models/landmarks/usMidwest/stLouis/gatewayArch';
export {oldCourthouse} from '@veduta/painter/models/landmarks/usMidwest/stLouis/oldCourthouse';
