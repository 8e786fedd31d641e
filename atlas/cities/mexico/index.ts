export {guadalajara} from '@veduta/atlas/cities/mexico/guadalajara';
export {mexicoCity} from '@veduta/atlas/cities/mexico/mexicoCity';
