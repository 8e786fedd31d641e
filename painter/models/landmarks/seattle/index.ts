export {mountRainier} from '@veduta/painter/models/landmarks/seattle/mountRainier';
export {pikePlaceMarket} from '@veduta/painter/models/landmarks/seattle/pikePlaceMarket';
export {spaceNeedle} from '@veduta/painter/models/landmarks/seattle/spaceNeedle';
