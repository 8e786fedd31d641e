export {charlesBridge} from '@veduta/painter/models/landmarks/easternEurope/prague/charlesBridge';
export {dancingHouse} from '@veduta/painter/models/landmarks/easternEurope/prague/dancingHouse';
export {oldTownSquare} from '@veduta/painter/models/landmarks/easternEurope/prague/oldTownSquare';
export {powderTower} from '@veduta/painter/models/landmarks/easternEurope/prague/powderTower';
export {pragueCastle} from '@veduta/painter/models/landmarks/easternEurope/prague/pragueCastle';
export {zizkovTower} from '@veduta/painter/models/landmarks/easternEurope/prague/zizkovTower';
