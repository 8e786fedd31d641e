export * as brussels from '@veduta/painter/models/landmarks/franceAndBelgium/brussels';
export * as lyon from '@veduta/painter/models/landmarks/franceAndBelgium/lyon';
export * as paris from '@veduta/painter/models/landmarks/franceAndBelgium/paris';
