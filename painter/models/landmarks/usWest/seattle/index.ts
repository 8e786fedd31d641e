export {mountRainier} from '@veduta/painter/models/landmarks/usWest/seattle/mountRainier';
export {pikePlaceMarket} from '@veduta/painter/models/landmarks/usWest/seattle/pikePlaceMarket';
export {spaceNeedle} from '@veduta/painter/models/landmarks/usWest/seattle/spaceNeedle';
