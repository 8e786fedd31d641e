export {freedomTower} from '@veduta/painter/models/landmarks/miami/freedomTower';
export {miamiTower} from '@veduta/painter/models/landmarks/miami/miamiTower';
export {oceanDrive} from '@veduta/painter/models/landmarks/miami/oceanDrive';
