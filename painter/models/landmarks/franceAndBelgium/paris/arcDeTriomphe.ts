import {type Builder, createArch, createCircle, createRectangle, type Facade, insetPolygon, type Landmark, liftOutline, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addBand, addFigure, addPedestal, addRelief, addUplights, LIMESTONE, PALE_STONE} from '@veduta/painter/models/parts';

const WEATHERED_STONE: Surface = {color: 0xcfb088, material: 'stone'};
const TERRACE: Surface = {color: 0xb4bcbc, material: 'roof'};
const TRICOLOUR = [0x2b55b0, 0xffffff, 0xe5382f];

const WIDTH = 16.6;
const DEPTH = 8.4;
const GREAT_ARCH = {width: 6.2, height: 11.8};
const SIDE_ARCH = {width: 3, height: 7};
const IMPOST_HEIGHT = 8.4;
const FRIEZE_HEIGHT = 13.2;
const ATTIC_TOP = 19.2;
const PIER_WIDTH = (WIDTH - GREAT_ARCH.width) / 2;
const PIER_X = (WIDTH - PIER_WIDTH) / 2;
const PLAN = createRectangle(WIDTH, DEPTH);

/** Each pier is itself pierced from side to side. */
function addArchPier(builder: Builder): void {
  const fill = [SIDE_ARCH.width / DEPTH, SIDE_ARCH.height / IMPOST_HEIGHT] as const;
  const footDepth = (DEPTH - SIDE_ARCH.width) / 2;
  addArcade(builder, LIMESTONE, {length: DEPTH, height: IMPOST_HEIGHT, depth: PIER_WIDTH, count: 1, fill, yaw: 90});
  addBand(builder, PALE_STONE, {plan: createRectangle(PIER_WIDTH, DEPTH), height: 0.45, projection: 0.25, y: IMPOST_HEIGHT - 0.3});
  builder.mirrorZ(() => addBand(builder, WEATHERED_STONE, {plan: createRectangle(PIER_WIDTH, footDepth), height: 1.1, projection: 0.22, z: (DEPTH - footDepth) / 2}));
}

function addVault(builder: Builder): void {
  const height = FRIEZE_HEIGHT - IMPOST_HEIGHT;
  const fill = [GREAT_ARCH.width / WIDTH, (GREAT_ARCH.height - IMPOST_HEIGHT) / height] as const;
  addArcade(builder, LIMESTONE, {length: WIDTH, height, depth: DEPTH, count: 1, fill, y: IMPOST_HEIGHT});
}

function addAttic(builder: Builder): void {
  const entablature = listPoints([FRIEZE_HEIGHT, -0.2], [13.5, -0.2], [13.5, 0], [15, 0], [15.5, -0.8], [15.9, -0.85], [16.1, 0]);
  const parapet = listPoints([18.4, 0], [18.7, -0.4], [ATTIC_TOP, -0.4], [ATTIC_TOP, 0.4], [18.8, 0.4]);
  builder.addLoft(PALE_STONE, {plan: PLAN, rings: [...entablature, ...parapet]});
  builder.addLoft(TERRACE, {plan: PLAN, rings: listPoints([18.8, 1.8], [19.1, 1.8], [19.5, 3.6])});
  builder.forEachFacade(PLAN, ({width}) => {
    addRelief(builder, PALE_STONE, {width: width - 0.5, height: 1.05, y: 13.6});
    builder.addTrim(() => builder.repeatAlong({length: width, spacing: 0.75}, () => builder.addBox(WEATHERED_STONE, {width: 0.34, height: 0.45, depth: 0.9, y: 14.85})));
    builder.addFeature(() =>
      builder.repeatAlong({length: width - 1, spacing: 1.45}, () => builder.addExtrusion(WEATHERED_STONE, {outline: createCircle(0.46, 10), depth: 0.3, y: 17.25})),
    );
  });
}

/** A winged Victory above a group of volunteers. */
function addSculptureGroup(builder: Builder): void {
  addPedestal(builder, PALE_STONE, {width: 3.3, depth: 1.5, height: 2.3});
  builder.addFeature(() => {
    builder.addPanel(WEATHERED_STONE, {width: 3.4, height: 5.4, y: 2.3});
    addFigure(builder, PALE_STONE, {height: 3.2, rightArm: 'raised', isRobed: true, hasWings: true, y: 4.1, z: 0.6});
  });
  builder.addTrim(() => builder.repeatAlong({length: 3, count: 3}, () => addFigure(builder, PALE_STONE, {height: 2.7, stance: 'striding', leftArm: 'onHip', y: 2.3, z: 0.5})));
}

function decorateFacade(builder: Builder, {width}: Facade): void {
  const isFront = width > DEPTH + 1;
  const archivolt = insetPolygon(createArch(isFront ? GREAT_ARCH : SIDE_ARCH), -0.22).slice(1, -1);
  builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(archivolt), thickness: 0.46}));
  if (!isFront) {
    addRelief(builder, PALE_STONE, {width: 6, height: 2.3, y: 9.7});
    return;
  }
  builder.mirrorX(() => {
    addRelief(builder, PALE_STONE, {width: 3.6, height: 2.3, x: PIER_X, y: 9.7});
    builder.addAtPose({x: PIER_X}, () => addSculptureGroup(builder));
  });
}

export const arcDeTriomphe: Landmark = {
  site: 'ground',
  apron: 'round',
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    builder.mirrorX(() => builder.addAtPose({x: PIER_X}, () => addArchPier(builder)));
    addVault(builder);
    addAttic(builder);
    builder.forEachFacade(PLAN, facade => decorateFacade(builder, facade));
    builder.addFeature(() =>
      builder.repeatAlong({length: 2.7, count: 3, y: 6.2, z: 3}, ({index, width}) =>
        builder.addBox({color: TRICOLOUR[index], material: 'neon', emission: 0.12}, {width, height: 5.6, depth: 0.05}),
      ),
    );
    addUplights(builder, {plan: PLAN});
    builder.addLight({radius: 10, color: 0xffa850, intensity: 2, y: 3});
  },
};
