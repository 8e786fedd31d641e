import {type Builder, type Color, createStar, type Pose, type Surface} from '@veduta/painter/models/kit';

const SIGN_LAMP: Surface = {color: 0xfff8e0, material: 'neon', emission: 0.8};

/** The upright neon sign of a theatre or a hotel, with a column of stars in place of lettering. It stands on its pose and faces +z. */
export function addTheatreSign(builder: Builder, options: Pose & {width: number; height: number; color: Color}): void {
  const {width, height, color} = options;
  const star = createStar(width * 0.42, width * 0.17, 4);
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addBox({color, material: 'neon', emission: 0.7}, {width, height, depth: 0.3, z: 0.15});
      builder.repeatAlong({length: height, count: Math.round(height / width), y: height / 2, z: 0.3, roll: 90}, () => builder.addShape(SIGN_LAMP, {outline: star}));
    }),
  );
}
