export {mermaid} from '@veduta/painter/models/landmarks/easternEurope/warsaw/mermaid';
export {palaceOfCulture} from '@veduta/painter/models/landmarks/easternEurope/warsaw/palaceOfCulture';
export {royalCastle} from '@veduta/painter/models/landmarks/easternEurope/warsaw/royalCastle';
