export {atomium} from '@veduta/painter/models/landmarks/brussels/atomium';
export {cinquantenaire} from '@veduta/painter/models/landmarks/brussels/cinquantenaire';
export {grandPlace} from '@veduta/painter/models/landmarks/brussels/grandPlace';
