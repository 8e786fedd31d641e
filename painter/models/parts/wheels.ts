import {type Builder, type Color, createCircle, FULL_TURN_DEGREES, liftOutline, listPoints, type Pose, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addRotor, addRotorCabins} from '@veduta/painter/models/parts/rotors';
import {CONCRETE, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

export interface FerrisWheelOptions extends Pose {
  radius: number;
  cabinCount: number;
  /** The cabins take these in turn: as many of them as divide `cabinCount`. */
  cabins: readonly Surface[];
  /** The colour of the rim after dark. */
  rimLight: Color;
  /** Carries the hub from behind only, on one leaning A-frame. */
  isCantilevered?: boolean;
}

function addCabin(builder: Builder, surface: Surface, size: number): void {
  const profile = scalePolygon(listPoints([0.5, -0.9], [0.95, -0.3], [0.95, 0.4], [0.6, 0.8], [0, 0.9]), size);
  builder.addLathe(row => (row === 1 ? LIT_GLASS : surface), {profile, sides: 8, scale: [1, 1, 1.35]});
}

/** An observation wheel that faces +z and turns. Its hub is at a height of `radius` plus 3. */
export function addFerrisWheel(builder: Builder, surface: Surface, options: FerrisWheelOptions): void {
  const {radius, cabinCount, cabins, rimLight, isCantilevered = false} = options;
  const hubHeight = radius + 3;
  const cabinSize = Math.min(1.2, (radius * 1.9) / cabinCount);
  const rim: Surface = {...surface, floodlight: rimLight};
  const outerRim = createCircle(radius, cabinCount * 2);
  const innerRim = liftOutline(createCircle(radius * 0.91, cabinCount * 2));
  const colorCount = cabins.findLastIndex((_cabin, index) => cabinCount % (index + 1) === 0) + 1;
  // In one loop, each cabin reaches the position of the next one of its color.
  const degreesPerLoop = (-FULL_TURN_DEGREES * colorCount) / cabinCount;
  const cabinPositions = scalePolygon(outerRim, 1 + (cabinSize * 0.8) / radius).filter((_position, index) => index % 2 === 0);

  function addRim(): void {
    builder.addWire(rim, {path: innerRim, thickness: 0.26, isClosed: true});
    builder.mirrorZ(() => {
      const chord = liftOutline(outerRim, 0.6);
      builder.addWire(rim, {path: chord, thickness: 0.28, isClosed: true});
      builder.addFeature(() => builder.addWire(rim, {path: chord.map((point, index) => (index % 2 === 0 ? point : innerRim[index])), thickness: 0.14, isClosed: true}));
    });
    for (const joint of innerRim.filter((_joint, index) => index % 2 === 1)) builder.addBeam(surface, {from: [0, 0, 1.4], to: joint, thickness: 0.11});
  }
  const addFrame = (): void =>
    builder.mirrorX(() => builder.addTube(surface, {path: listPoints([radius * 0.4, 0, -radius * 0.3], [0, hubHeight, -1.6]), radius: 0.2 + radius * 0.016}));

  builder.addAtPose(options, () => {
    if (isCantilevered) addFrame();
    else builder.mirrorZ(addFrame);
    builder.addBox(CONCRETE, {width: radius * 0.9, height: 0.7, depth: 4});
    builder.addAtPose({y: hubHeight}, () => {
      builder.addTube(surface, {path: listPoints([0, 0, -2], [0, 0, 2]), radius: 0.3 + radius * 0.03});
      addRotor(builder, {degreesPerLoop}, addRim);
      cabins.slice(0, colorCount).forEach((cabin, colorIndex) => {
        const positions = cabinPositions.filter((_position, index) => index % colorCount === colorIndex);
        addRotorCabins(builder, {positions, degreesPerLoop}, () => addCabin(builder, cabin, cabinSize));
      });
      builder.addLight({radius: radius * 1.4, color: rimLight, z: 3});
    });
  });
}
