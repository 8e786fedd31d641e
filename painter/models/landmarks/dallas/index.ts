export {margaretHuntHillBridge} from '@veduta/painter/models/landmarks/dallas/margaretHuntHillBridge';
export {oldRedCourthouse} from '@veduta/painter/models/landmarks/dallas/oldRedCourthouse';
export {reunionTower} from '@veduta/painter/models/landmarks/dallas/reunionTower';
