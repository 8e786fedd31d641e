export {havana} from '@veduta/atlas/cities/centralAmerica/havana';
