export * as vienna from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna';
export * as zermatt from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zermatt';
export * as zurich from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zurich';
