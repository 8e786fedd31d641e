export {indiaGate} from '@veduta/painter/models/landmarks/delhi/indiaGate';
export {qutbMinar} from '@veduta/painter/models/landmarks/delhi/qutbMinar';
export {redFort} from '@veduta/painter/models/landmarks/delhi/redFort';
