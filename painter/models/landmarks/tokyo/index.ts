export {mountFuji} from '@veduta/painter/models/landmarks/tokyo/mountFuji';
export {sensoJi} from '@veduta/painter/models/landmarks/tokyo/sensoJi';
export {tokyoTower} from '@veduta/painter/models/landmarks/tokyo/tokyoTower';
