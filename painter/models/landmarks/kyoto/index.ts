export {fushimiInari} from '@veduta/painter/models/landmarks/kyoto/fushimiInari';
export {kinkakuJi} from '@veduta/painter/models/landmarks/kyoto/kinkakuJi';
export {kiyomizuDera} from '@veduta/painter/models/landmarks/kyoto/kiyomizuDera';
