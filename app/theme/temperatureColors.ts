import {scaleLinear} from 'd3-scale';

import {GRADIENTS} from '@veduta/app/theme/colors';

const COLOR_STOPS_CELSIUS = [0, 10, 19, 27];

/** A color always means the same temperature in °C, so that a freezing week never looks warm. */
export const getTemperatureColor = scaleLinear(COLOR_STOPS_CELSIUS, GRADIENTS.temperatureRange).clamp(true);
