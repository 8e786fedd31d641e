export {forbiddenCity} from '@veduta/painter/models/landmarks/eastAsia/beijing/forbiddenCity';
export {greatWall} from '@veduta/painter/models/landmarks/eastAsia/beijing/greatWall';
export {templeOfHeaven} from '@veduta/painter/models/landmarks/eastAsia/beijing/templeOfHeaven';
