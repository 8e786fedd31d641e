import {type Builder, createRectangle, type Landmark, listPoints, type Pose, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addDrum, addPodium, addPortal, LIT_GLASS, PALE_STONE, STEEL} from '@veduta/painter/models/parts';

const INDIANA_LIMESTONE: Surface = {color: 0xe6dac4, material: 'stone'};
const SPANDREL: Surface = {color: 0x8c909c, material: 'plaster'};
const MAST_STEEL: Surface = {...STEEL, floodlight: 0x5080ff};

/** The roof heights of the setbacks. The top ones are floodlit in colour. */
const SETBACKS = [
  {width: 23, depth: 15, top: 5},
  {width: 19, depth: 12.6, top: 13},
  {width: 16.6, depth: 8, top: 19},
  {width: 12.4, depth: 8.2, top: 49},
  {width: 11.4, depth: 8, top: 55.5, floodlight: 0xff4848},
  {width: 8.8, depth: 6.8, top: 60, floodlight: 0xffffff},
];
const WING = {width: 4.4, depth: 10, x: 4.7, bottom: 13, top: 48.5};
const MAST_HEIGHT = 11;
const ANTENNA_PROFILE = listPoints([1.6, 0], [1.6, 0.8], [1.25, 0.9], [1.1, 1.7], [0.42, 2.6], [0.36, 6], [0.18, 6.2], [0.08, 10.5]);

/** Unbroken limestone piers between dark strips of windows. */
function addStripedBlock(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; height: number}): void {
  const {width, depth, height} = options;
  addBlock(builder, surface, {
    ...options,
    plan: createRectangle(width, depth),
    windows: {spacing: 1.3, storeyHeight: 1.5, fill: [0.6, 0.6]},
    decorateFacade: facade =>
      builder.addFeature(() => {
        builder.addPanel(SPANDREL, {width: facade.width - 0.6, height: height - 0.6});
        builder.repeatAlong({length: facade.width - 0.6, spacing: 1.3, includesEnds: true}, () => builder.addBox(surface, {width: 0.62, height: height + 0.3, depth: 0.24}));
      }),
  });
}

function addMooringMast(builder: Builder): void {
  const buttress = listPoints([0, 2], [2.7, 2], [2.3, 4.4], [1.7, 5.6], [1.4, MAST_HEIGHT - 1], [0, MAST_HEIGHT - 1]);
  addPodium(builder, MAST_STEEL, {plan: createRectangle(4.4, 3.8), height: 2.4, stepCount: 3});
  addDrum(builder, MAST_STEEL, {radius: 1.3, height: MAST_HEIGHT - 2, sides: 8, glass: LIT_GLASS, y: 2});
  builder.repeatAround({count: 4, yaw: 45}, () => builder.addExtrusion(MAST_STEEL, {outline: buttress, depth: 0.45}));
  builder.addLathe(MAST_STEEL, {profile: ANTENNA_PROFILE, y: MAST_HEIGHT});
  builder.addBeacon({y: MAST_HEIGHT + 10.5});
}

export const empireStateBuilding: Landmark = {
  site: 'ground',
  floodlight: 0xa08868,
  build(builder) {
    let y = 0;
    for (const {width, depth, top, floodlight} of SETBACKS) {
      addStripedBlock(builder, {...INDIANA_LIMESTONE, floodlight}, {width, depth, height: top - y, y});
      y = top;
    }
    builder.mirrorX(() => addStripedBlock(builder, INDIANA_LIMESTONE, {...WING, height: WING.top - WING.bottom, y: WING.bottom}));
    addPortal(builder, PALE_STONE, {width: 3.6, height: 4.4, shape: 'flat', door: LIT_GLASS, z: SETBACKS[0].depth / 2 + 0.1});
    builder.addAtPose({y}, () => addMooringMast(builder));
  },
};
