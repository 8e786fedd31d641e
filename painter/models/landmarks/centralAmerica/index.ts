export * as havana from '@veduta/painter/models/landmarks/centralAmerica/havana';
