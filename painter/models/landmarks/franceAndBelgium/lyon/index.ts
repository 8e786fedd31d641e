export {fourviere} from '@veduta/painter/models/landmarks/franceAndBelgium/lyon/fourviere';
export {partDieuTower} from '@veduta/painter/models/landmarks/franceAndBelgium/lyon/partDieuTower';
export {saintJeanCathedral} from '@veduta/painter/models/landmarks/franceAndBelgium/lyon/saintJeanCathedral';
