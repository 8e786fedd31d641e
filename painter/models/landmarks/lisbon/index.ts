export {belemTower} from '@veduta/painter/models/landmarks/lisbon/belemTower';
export {ponte25DeAbril} from '@veduta/painter/models/landmarks/lisbon/ponte25DeAbril';
export {ruaAugustaArch} from '@veduta/painter/models/landmarks/lisbon/ruaAugustaArch';
