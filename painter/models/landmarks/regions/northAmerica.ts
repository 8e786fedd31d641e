export * as sanFrancisco from '@veduta/painter/models/landmarks/sanFrancisco';
