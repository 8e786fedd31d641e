export {harbourBridge} from '@veduta/painter/models/landmarks/oceania/auckland/harbourBridge';
export {skyTower} from '@veduta/painter/models/landmarks/oceania/auckland/skyTower';
export {warMemorialMuseum} from '@veduta/painter/models/landmarks/oceania/auckland/warMemorialMuseum';
