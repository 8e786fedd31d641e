export {acropolis} from '@veduta/painter/models/landmarks/athens/acropolis';
export {lycabettus} from '@veduta/painter/models/landmarks/athens/lycabettus';
export {panathenaicStadium} from '@veduta/painter/models/landmarks/athens/panathenaicStadium';
