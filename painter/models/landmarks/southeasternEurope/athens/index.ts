export {acropolis} from '@veduta/painter/models/landmarks/southeasternEurope/athens/acropolis';
export {lycabettus} from '@veduta/painter/models/landmarks/southeasternEurope/athens/lycabettus';
export {panathenaicStadium} from '@veduta/painter/models/landmarks/southeasternEurope/athens/panathenaicStadium';
