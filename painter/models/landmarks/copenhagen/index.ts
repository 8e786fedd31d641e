export {churchOfOurSaviour} from '@veduta/painter/models/landmarks/copenhagen/churchOfOurSaviour';
export {littleMermaid} from '@veduta/painter/models/landmarks/copenhagen/littleMermaid';
export {nyhavn} from '@veduta/painter/models/landmarks/copenhagen/nyhavn';
