export * as paris from '@veduta/painter/models/landmarks/paris';
