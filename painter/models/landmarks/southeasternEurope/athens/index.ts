export {academy} from '@veduta/painter/models/landmarks/southeasternEurope/athens/academy';
export {acropolis} from '@veduta/painter/models/landmarks/southeasternEurope/athens/acropolis';
export {lycabettus} from '@veduta/painter/models/landmarks/southeasternEurope/athens/lycabettus';
export {panathenaicStadium} from '@veduta/painter/models/landmarks/southeasternEurope/athens/panathenaicStadium';
export {parliament} from '@veduta/painter/models/landmarks/southeasternEurope/athens/parliament';
export {templeOfZeus} from '@veduta/painter/models/landmarks/southeasternEurope/athens/templeOfZeus';
