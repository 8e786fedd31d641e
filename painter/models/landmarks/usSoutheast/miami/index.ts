export {freedomTower} from '@veduta/painter/models/landmarks/usSoutheast/miami/freedomTower';
export {miamiTower} from '@veduta/painter/models/landmarks/usSoutheast/miami/miamiTower';
export {oceanDrive} from '@veduta/painter/models/landmarks/usSoutheast/miami/oceanDrive';
