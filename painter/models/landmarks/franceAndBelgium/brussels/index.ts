export {atomium} from '@veduta/painter/models/landmarks/franceAndBelgium/brussels/atomium';
export {cinquantenaire} from '@veduta/painter/models/landmarks/franceAndBelgium/brussels/cinquantenaire';
export {grandPlace} from '@veduta/painter/models/landmarks/franceAndBelgium/brussels/grandPlace';
