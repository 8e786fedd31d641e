export {harbourBridge} from '@veduta/painter/models/landmarks/auckland/harbourBridge';
export {skyTower} from '@veduta/painter/models/landmarks/auckland/skyTower';
export {warMemorialMuseum} from '@veduta/painter/models/landmarks/auckland/warMemorialMuseum';
