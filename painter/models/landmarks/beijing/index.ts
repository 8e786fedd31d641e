export {forbiddenCity} from '@veduta/painter/models/landmarks/beijing/forbiddenCity';
export {greatWall} from '@veduta/painter/models/landmarks/beijing/greatWall';
export {templeOfHeaven} from '@veduta/painter/models/landmarks/beijing/templeOfHeaven';
