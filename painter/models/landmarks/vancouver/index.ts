export {canadaPlace} from '@veduta/painter/models/landmarks/vancouver/canadaPlace';
export {lionsGateBridge} from '@veduta/painter/models/landmarks/vancouver/lionsGateBridge';
export {scienceWorld} from '@veduta/painter/models/landmarks/vancouver/scienceWorld';
