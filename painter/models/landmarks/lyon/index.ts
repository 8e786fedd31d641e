export {fourviere} from '@veduta/painter/models/landmarks/lyon/fourviere';
export {partDieuTower} from '@veduta/painter/models/landmarks/lyon/partDieuTower';
export {saintJeanCathedral} from '@veduta/painter/models/landmarks/lyon/saintJeanCathedral';
