export {beijing} from '@veduta/atlas/cities/eastAsia/beijing';
export {hongKong} from '@veduta/atlas/cities/eastAsia/hongKong';
export {kyoto} from '@veduta/atlas/cities/eastAsia/kyoto';
export {osaka} from '@veduta/atlas/cities/eastAsia/osaka';
export {seoul} from '@veduta/atlas/cities/eastAsia/seoul';
export {shanghai} from '@veduta/atlas/cities/eastAsia/shanghai';
export {taipei} from '@veduta/atlas/cities/eastAsia/taipei';
export {tokyo} from '@veduta/atlas/cities/eastAsia/tokyo';
