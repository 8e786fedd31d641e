export {fushimiInari} from '@veduta/painter/models/landmarks/eastAsia/kyoto/fushimiInari';
export {kinkakuJi} from '@veduta/painter/models/landmarks/eastAsia/kyoto/kinkakuJi';
export {kiyomizuDera} from '@veduta/painter/models/landmarks/eastAsia/kyoto/kiyomizuDera';
