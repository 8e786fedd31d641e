import {type Builder, createCircle, listPoints, type Pose, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addDome} from '@veduta/painter/models/parts/domes';

/** An open, domed Indian roof pavilion with wide eaves. `height` is that of its pillars. */
export function addChhatri(builder: Builder, surface: Surface, options: Pose & {radius: number; height: number; dome?: Surface; sides?: number}): void {
  const {radius, height, dome = surface, sides = 8} = options;
  builder.addAtPose(options, () => {
    builder.addCylinder(surface, {radius: radius * 1.15, height: 0.3, sides});
    builder.repeatAt(createCircle(radius * 0.9, sides), () => builder.addCylinder(surface, {radius: radius * 0.11, height, sides: 4}));
    builder.addLathe(surface, {profile: scalePolygon(listPoints([1.45, -0.08], [0.95, 0.14], [0.95, 0.3]), radius), sides, y: height});
    addDome(builder, dome, {radius: radius * 0.92, height: radius * 1.25, shape: 'bulbous', finial: 'spike', y: height + radius * 0.3});
    builder.addLight({radius: radius * 3, y: height / 2});
  });
}
