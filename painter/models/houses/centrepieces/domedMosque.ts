import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addDomedDrum, addHall, addLoggia, addPorch, type CivicDesign, type CivicMass, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon, type Point2, shadeSurface} from '@veduta/painter/models/kit';
import {addCupola, addDome, addMinaret, addUplights, type MinaretOptions} from '@veduta/painter/models/parts';

type MinaretCap = MinaretOptions['cap'];

/** A prayer hall under a central dome, with one or two minarets that stand clear of it in the camera's view. */
export function createDomedMosque(style: CivicStyle, cap: MinaretCap): Centrepiece {
  return createCentrepiece(style, (builder, design) => buildDomedMosque(builder, design, cap), 'muslim');
}

function addDomedGallery(builder: Builder, hall: CivicMass): void {
  const gallery = createMass(hall, {width: hall.width - 1, depth: 3.6, height: 4.4});
  builder.addAtPose({z: hall.depth / 2 + 1.6}, () => {
    addLoggia(builder, gallery);
    builder.repeatAlong({length: gallery.width, count: Math.round(gallery.width / 2.9), y: gallery.height}, () => addDome(builder, hall.accent, {radius: 1.25, shape: hall.dome}));
  });
}

function buildDomedMosque(builder: Builder, design: CivicDesign, cap: MinaretCap): void {
  const {random} = builder;
  const {trim, accent, dome} = design;
  const hall = createMass({...design, roof: shadeSurface(design.wall, 0.92), roofPitch: 0}, {width: random.nextBetween(14, 19), depth: 13.5, height: random.nextBetween(6.5, 8.5)});
  const minaretZ = random.pickItem([-0.5, -0.15]) * hall.depth;
  const minaretSites = random.pickItem([[-1], [1], [-1, 1], [-1, 1]]).map((side): Point2 => [side * (hall.width / 2 + 1), minaretZ]);
  const minaret = {radius: 1.05, height: random.nextBetween(23, 30), balconyCount: random.nextInteger(1, 2), cap, roof: accent};

  addHall(builder, hall, 'hip');
  addDomedDrum(builder, design, {radius: random.nextBetween(4, 5.2), height: random.nextBetween(2.4, 4), finial: 'crescent', y: hall.height});
  if (random.nextBoolean(0.6)) builder.repeatAt(insetPolygon(hall.plan, 2), () => addCupola(builder, trim, {radius: 1.35, height: 1.4, roof: accent, shape: dome, y: hall.height}));
  if (design.porch === 'iwan') addPorch(builder, hall);
  else addDomedGallery(builder, hall);
  builder.repeatAt(minaretSites, () => addMinaret(builder, trim, minaret));
  addUplights(builder, {plan: hall.plan});
}
