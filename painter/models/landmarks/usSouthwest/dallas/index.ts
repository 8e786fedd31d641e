export {margaretHuntHillBridge} from '@veduta/painter/models/landmarks/usSouthwest/dallas/margaretHuntHillBridge';
export {oldRedCourthouse} from '@veduta/painter/models/landmarks/usSouthwest/dallas/oldRedCourthouse';
export {reunionTower} from '@veduta/painter/models/landmarks/usSouthwest/dallas/reunionTower';
