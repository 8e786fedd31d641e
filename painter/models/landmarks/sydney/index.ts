export {harbourBridge} from '@veduta/painter/models/landmarks/sydney/harbourBridge';
export {operaHouse} from '@veduta/painter/models/landmarks/sydney/operaHouse';
export {sydneyTower} from '@veduta/painter/models/landmarks/sydney/sydneyTower';
