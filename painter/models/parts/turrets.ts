import {type Builder, createCircle, listPoints, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addFinial, type FinialShape} from '@veduta/painter/models/parts/spires';
import {DARK_OPENING, GOLD} from '@veduta/painter/models/parts/surfaces';

const STOREY_HEIGHT = 3.6;

export interface TurretOptions extends Pose {
  radius: number;
  /** Of its shaft. */
  height: number;
  capHeight: number;
  /** The default is the shaft's surface. */
  roof?: Surface;
  /** The default is 8. */
  sides?: number;
  finial?: FinialShape;
}

/** A slender shaft with a corbelled, slit-windowed top storey under a conical cap. */
export function addTurret(builder: Builder, surface: Surface, options: TurretOptions): void {
  const {radius, height, capHeight, roof = surface, sides = 8, finial} = options;
  const headRadius = radius * 1.16;
  const headHeight = Math.min(radius * 2.4, height * 0.6);
  const headY = height - headHeight;
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: listPoints([radius, 0], [radius, headY - radius * 0.3], [headRadius, headY], [headRadius, height]), sides});
    builder.addLathe(roof, {profile: listPoints([radius * 1.36, 0], [radius * 0.95, capHeight * 0.16], [0, capHeight]), sides, y: height});
    builder.addTrim(() =>
      builder.forEachFacade(createCircle(headRadius, sides), ({width}) =>
        builder.addPanel(DARK_OPENING, {width: width * 0.36, height: headHeight * 0.56, y: headY + headHeight * 0.2}),
      ),
    );
    builder.addMolding(() => {
      const storeyCount = builder.countBays(headY, STOREY_HEIGHT);
      for (let storey = 1; storey <= storeyCount; storey++) {
        const y = (storey * headY) / storeyCount;
        builder.addCylinder(shadeSurface(surface, 1.08), {radius: (storey === storeyCount ? headRadius : radius) + 0.09, height: 0.2, sides, y});
        if (headY < STOREY_HEIGHT) continue;
        builder.forEachFacade(createCircle(radius, sides), ({index}) => (index + storey) % 3 === 0 && builder.addPanel(DARK_OPENING, {width: 0.24, height: 0.9, y: y - 2.2}));
      }
    });
    if (finial) addFinial(builder, GOLD, {shape: finial, height: 0.8 + radius * 0.6, y: height + capHeight - 0.3});
  });
}
