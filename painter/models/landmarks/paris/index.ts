export {arcDeTriomphe} from '@veduta/painter/models/landmarks/paris/arcDeTriomphe';
export {eiffelTower} from '@veduta/painter/models/landmarks/paris/eiffelTower';
export {notreDame} from '@veduta/painter/models/landmarks/paris/notreDame';
