export {buschStadium} from '@veduta/painter/models/landmarks/stLouis/buschStadium';
export {gatewayArch} from '@veduta/painter/models/landmarks/stLouis/gatewayArch';
export {oldCourthouse} from '@veduta/painter/models/landmarks/stLouis/oldCourthouse';
