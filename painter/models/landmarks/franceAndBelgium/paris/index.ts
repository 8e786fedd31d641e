export {arcDeTriomphe} from '@veduta/painter/models/landmarks/franceAndBelgium/paris/arcDeTriomphe';
export {eiffelTower} from '@veduta/painter/models/landmarks/franceAndBelgium/paris/eiffelTower';
export {notreDame} from '@veduta/painter/models/landmarks/franceAndBelgium/paris/notreDame';
