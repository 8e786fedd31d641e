export {bogota} from '@veduta/atlas/cities/southAmerica/bogota';
export {buenosAires} from '@veduta/atlas/cities/southAmerica/buenosAires';
export {lima} from '@veduta/atlas/cities/southAmerica/lima';
export {santiago} from '@veduta/atlas/cities/southAmerica/santiago';
