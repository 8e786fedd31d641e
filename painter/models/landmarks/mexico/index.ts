export * as guadalajara from '@veduta/painter/models/landmarks/mexico/guadalajara';
export * as mexicoCity from '@veduta/painter/models/landmarks/mexico/mexicoCity';
