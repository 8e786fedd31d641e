export * as capeTown from '@veduta/painter/models/landmarks/capeTown';
