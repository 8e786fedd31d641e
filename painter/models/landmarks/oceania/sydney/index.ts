export {harbourBridge} from '@veduta/painter/models/landmarks/oceania/sydney/harbourBridge';
export {operaHouse} from '@veduta/painter/models/landmarks/oceania/sydney/operaHouse';
export {sydneyTower} from '@veduta/painter/models/landmarks/oceania/sydney/sydneyTower';
