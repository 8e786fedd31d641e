export * as tokyo from '@veduta/painter/models/landmarks/tokyo';
