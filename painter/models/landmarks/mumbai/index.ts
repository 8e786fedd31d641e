export {gatewayOfIndia} from '@veduta/painter/models/landmarks/mumbai/gatewayOfIndia';
export {seaLink} from '@veduta/painter/models/landmarks/mumbai/seaLink';
export {terminus} from '@veduta/painter/models/landmarks/mumbai/terminus';
