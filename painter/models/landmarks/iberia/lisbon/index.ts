export {april25Bridge} from '@veduta/painter/models/landmarks/iberia/lisbon/april25Bridge';
export {belemTower} from '@veduta/painter/models/landmarks/iberia/lisbon/belemTower';
export {ruaAugustaArch} from '@veduta/painter/models/landmarks/iberia/lisbon/ruaAugustaArch';
