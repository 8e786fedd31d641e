export {indiaGate} from '@veduta/painter/models/landmarks/southAsia/delhi/indiaGate';
export {qutbMinar} from '@veduta/painter/models/landmarks/southAsia/delhi/qutbMinar';
export {redFort} from '@veduta/painter/models/landmarks/southAsia/delhi/redFort';
