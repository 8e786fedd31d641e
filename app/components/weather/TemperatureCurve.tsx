import {type ReactElement, useId} from 'react';
import {Defs, LinearGradient, Mask, Path, Rect, Stop} from 'react-native-svg';

import {type CurvePoint, getCurvePaths} from '@veduta/app/components/weather/curvePaths';
import {getTemperatureColor} from '@veduta/app/theme/temperatureColors';
import type {Size} from '@veduta/domain/framing';

const LINE_WIDTH = 3;
const AREA_OPACITIES = {top: 0.42, bottom: 0.04};

interface TemperatureCurveProps extends Size {
  /** `temp` is in °C, and absent in a gap. */
  points: (CurvePoint & {temp?: number})[];
}

/** SVG content: a curve in the colors of its temperatures, over an area that fades downward. */
export function TemperatureCurve({points, width, height}: TemperatureCurveProps): ReactElement {
  const [colorsId, fadeId, maskId] = [useId(), useId(), useId()];
  const {linePath, areaPath} = getCurvePaths(points, width, height);
  return (
    <>
      <Defs>
        <LinearGradient id={colorsId} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
          {points.flatMap(({x, temp}) => (temp === undefined ? [] : <Stop key={x} offset={x / width} stopColor={getTemperatureColor(temp)} />))}
        </LinearGradient>
        <LinearGradient id={fadeId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor="white" stopOpacity={AREA_OPACITIES.top} />
          <Stop offset={1} stopColor="white" stopOpacity={AREA_OPACITIES.bottom} />
        </LinearGradient>
        <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} width={width} height={height}>
          <Rect width={width} height={height} fill={`url(#${fadeId})`} />
        </Mask>
      </Defs>
      <Path d={areaPath} fill={`url(#${colorsId})`} mask={`url(#${maskId})`} />
      <Path d={linePath} fill="none" stroke={`url(#${colorsId})`} strokeWidth={LINE_WIDTH} strokeLinecap="round" />
    </>
  );
}
