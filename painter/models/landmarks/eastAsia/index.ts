export * as beijing from '@veduta/painter/models/landmarks/eastAsia/beijing';
export * as hongKong from '@veduta/painter/models/landmarks/eastAsia/hongKong';
export * as kyoto from '@veduta/painter/models/landmarks/eastAsia/kyoto';
export * as osaka from '@veduta/painter/models/landmarks/eastAsia/osaka';
export * as seoul from '@veduta/painter/models/landmarks/eastAsia/seoul';
export * as shanghai from '@veduta/painter/models/landmarks/eastAsia/shanghai';
export * as taipei from '@veduta/painter/models/landmarks/eastAsia/taipei';
export * as tokyo from '@veduta/painter/models/landmarks/eastAsia/tokyo';
