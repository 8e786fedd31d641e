export {denver} from '@veduta/atlas/cities/usWest/denver';
export {losAngeles} from '@veduta/atlas/cities/usWest/losAngeles';
export {saltLakeCity} from '@veduta/atlas/cities/usWest/saltLakeCity';
export {sanDiego} from '@veduta/atlas/cities/usWest/sanDiego';
export {sanFrancisco} from '@veduta/atlas/cities/usWest/sanFrancisco';
export {seattle} from '@veduta/atlas/cities/usWest/seattle';
