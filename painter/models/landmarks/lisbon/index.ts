export {april25Bridge} from '@veduta/painter/models/landmarks/lisbon/april25Bridge';
export {belemTower} from '@veduta/painter/models/landmarks/lisbon/belemTower';
export {ruaAugustaArch} from '@veduta/painter/models/landmarks/lisbon/ruaAugustaArch';
