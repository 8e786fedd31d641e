export * as montreal from '@veduta/painter/models/landmarks/canada/montreal';
export * as quebecCity from '@veduta/painter/models/landmarks/canada/quebecCity';
export * as toronto from '@veduta/painter/models/landmarks/canada/toronto';
export * as vancouver from '@veduta/painter/models/landmarks/canada/vancouver';
