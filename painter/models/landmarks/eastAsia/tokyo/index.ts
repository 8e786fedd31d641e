export {mountFuji} from '@veduta/painter/models/landmarks/eastAsia/tokyo/mountFuji';
export {sensoJi} from '@veduta/painter/models/landmarks/eastAsia/tokyo/sensoJi';
export {tokyoTower} from '@veduta/painter/models/landmarks/eastAsia/tokyo/tokyoTower';
