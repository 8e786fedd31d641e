import {type Builder, createRectangle, listPoints, type Pose, type Surface} from '@veduta/painter/models/kit';

/** A statue's base, with a moulded foot and cap. */
export function addPedestal(builder: Builder, surface: Surface, options: Pose & {width: number; height: number; depth?: number}): void {
  const {width, height, depth = width} = options;
  const moulding = Math.min(width, depth, height) * 0.12;
  const rings = listPoints(
    [0, -moulding],
    [moulding, -moulding],
    [moulding * 2, 0],
    [height - moulding * 1.6, 0],
    [height - moulding * 0.8, -moulding * 0.8],
    [height, -moulding * 0.8],
  );
  builder.addLoft(surface, {...options, plan: createRectangle(width, depth), rings});
}
