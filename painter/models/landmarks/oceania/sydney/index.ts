export {harbourBridge} from '@veduta/painter/models/landmarks/oceania/sydney/harbourBridge';
export {lunaPark} from '@veduta/painter/models/landmarks/oceania/sydney/lunaPark';
export {operaHouse} from '@veduta/painter/models/landmarks/oceania/sydney/operaHouse';
export {queenVictoriaBuilding} from '@veduta/painter/models/landmarks/oceania/sydney/queenVictoriaBuilding';
export {stMarysCathedral} from '@veduta/painter/models/landmarks/oceania/sydney/stMarysCathedral';
export {sydneyTower} from '@veduta/painter/models/landmarks/oceania/sydney/sydneyTower';
export {townHall} from '@veduta/painter/models/landmarks/oceania/sydney/townHall';
