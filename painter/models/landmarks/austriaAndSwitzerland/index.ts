export * as vienna from '@veduta/painter/models/landmarks/austriaAndSwitzerland/vienna';
export * as zurich from '@veduta/painter/models/landmarks/austriaAndSwitzerland/zurich';
