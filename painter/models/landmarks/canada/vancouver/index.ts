export {canadaPlace} from '@veduta/painter/models/landmarks/canada/vancouver/canadaPlace';
export {lionsGateBridge} from '@veduta/painter/models/landmarks/canada/vancouver/lionsGateBridge';
export {scienceWorld} from '@veduta/painter/models/landmarks/canada/vancouver/scienceWorld';
