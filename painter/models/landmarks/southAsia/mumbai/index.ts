export {gatewayOfIndia} from '@veduta/painter/models/landmarks/southAsia/mumbai/gatewayOfIndia';
export {seaLink} from '@veduta/painter/models/landmarks/southAsia/mumbai/seaLink';
export {terminus} from '@veduta/painter/models/landmarks/southAsia/mumbai/terminus';
