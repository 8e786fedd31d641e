export {metropolitanGovernment} from '@veduta/painter/models/landmarks/eastAsia/tokyo/metropolitanGovernment';
export {mountFuji} from '@veduta/painter/models/landmarks/eastAsia/tokyo/mountFuji';
export {rainbowBridge} from '@veduta/painter/models/landmarks/eastAsia/tokyo/rainbowBridge';
export {sensoJi} from '@veduta/painter/models/landmarks/eastAsia/tokyo/sensoJi';
export {skytree} from '@veduta/painter/models/landmarks/eastAsia/tokyo/skytree';
export {tokyoStation} from '@veduta/painter/models/landmarks/eastAsia/tokyo/tokyoStation';
export {tokyoTower} from '@veduta/painter/models/landmarks/eastAsia/tokyo/tokyoTower';
