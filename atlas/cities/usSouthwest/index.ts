export {austin} from '@veduta/atlas/cities/usSouthwest/austin';
export {dallas} from '@veduta/atlas/cities/usSouthwest/dallas';
export {houston} from '@veduta/atlas/cities/usSouthwest/houston';
export {lasVegas} from '@veduta/atlas/cities/usSouthwest/lasVegas';
export {sanAntonio} from '@veduta/atlas/cities/usSouthwest/sanAntonio';
