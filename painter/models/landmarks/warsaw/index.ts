export {mermaid} from '@veduta/painter/models/landmarks/warsaw/mermaid';
export {palaceOfCulture} from '@veduta/painter/models/landmarks/warsaw/palaceOfCulture';
export {royalCastle} from '@veduta/painter/models/landmarks/warsaw/royalCastle';
