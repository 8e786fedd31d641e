import {addBastion, addCurtainWalls} from '@veduta/painter/models/houses/centrepieces/castleWalls';
import {createRelease1Castle} from '@veduta/painter/models/houses/centrepieces/release1/castle';
import {addCornerOrnaments, addEntablature, addRange, addStorey, type CivicScheme, createBlock, createCivicBuilding, ENTABLATURE_HEIGHT} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCivicDoor, addCladding, addTowerCrown, type CivicStyle, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addBlock, addCrenellations, addTurret, addUplights, addWindowGrid} from '@veduta/painter/models/parts';

const KEEP_WIDTH = 5.6;
const GALLERY_HEIGHT = 3.8;

/** A tall keep and a hall within curtain walls, behind a gatehouse. Where roofs are flat it is a desert fort. */
export function createCastle(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildCastle), apron: 'garden', release1: createRelease1Castle(style)};
}

function addKeep(builder: Builder, scheme: CivicScheme, shaftHeight: number): void {
  const {wall, trim, roof, recess, arch, crown, roofline} = scheme;
  const galleryPlan = createRectangle(KEEP_WIDTH + 0.9, KEEP_WIDTH + 0.9);
  const lantern = createMass(scheme, {width: 4.2, depth: 4.2, height: 4});
  const decorateFacade = (): void => addCladding(builder, wall, {cladding: 'masonry', width: KEEP_WIDTH, height: shaftHeight});
  const windows = {spacing: 2.4, storeyHeight: 4, fill: [0.3, 0.45] as const, shape: arch, glass: recess, frame: trim};

  addBlock(builder, wall, {plan: createRectangle(KEEP_WIDTH, KEEP_WIDTH), height: shaftHeight, windows, decorateFacade});
  addEntablature(builder, {...scheme, inlay: recess}, {plan: createRectangle(KEEP_WIDTH + 0.1, KEEP_WIDTH + 0.1), y: shaftHeight});
  builder.addAtPose({y: shaftHeight + ENTABLATURE_HEIGHT}, () => {
    addStorey(builder, scheme, {plan: galleryPlan, height: GALLERY_HEIGHT, spacing: 1.9});
    builder.addPrism(trim, {plan: galleryPlan, height: 0.2, y: GALLERY_HEIGHT});
    addCrenellations(builder, wall, {plan: galleryPlan, y: GALLERY_HEIGHT + 0.2});
    if (roofline === 'steep') builder.repeatAt(galleryPlan, () => addTurret(builder, wall, {radius: 0.7, height: GALLERY_HEIGHT + 1.6, capHeight: 3.2, roof}));
    else addCornerOrnaments(builder, scheme, {plan: galleryPlan, y: GALLERY_HEIGHT, scale: 0.9});
    builder.addAtPose({y: GALLERY_HEIGHT}, () => {
      addStorey(builder, scheme, {plan: lantern.plan, height: lantern.height, spacing: 1.7, finish: 'louvered'});
      addTowerCrown(builder, lantern, crown, 'spike');
    });
  });
}

function addGatehouse(builder: Builder, scheme: CivicScheme): void {
  const {wall, trim, arch} = scheme;
  const plan = createRectangle(5.4, 3);
  addBlock(builder, wall, {plan, height: 7.8, cornice: trim});
  addCrenellations(builder, wall, {plan, y: 7.8});
  addCivicDoor(builder, scheme, {scale: 1.15, z: 1.5});
  addWindowGrid(builder, {width: 4, height: 2.2, spacing: 1.3, shape: arch, frame: trim, y: 5, z: 1.5});
}

function buildCastle(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const [width, depth] = [random.nextBetween(16, 20), random.nextBetween(12, 15)];
  const plan = createRectangle(width, depth);
  const bastion = {height: random.nextBetween(8.5, 10.5), sides: random.pickItem([4, 12]), isRoofed: scheme.roofPitch > 0 && random.nextBoolean(0.8)};
  const side = random.pickItem([-1, 1]);

  addCurtainWalls(builder, {...scheme, wall: scheme.base}, plan);
  builder.repeatAt(plan, () => builder.addAtPose({scale: [0.85, 1, 0.85]}, () => addBastion(builder, scheme, bastion)));
  builder.addAtPose({z: depth / 2}, () => addGatehouse(builder, scheme));
  builder.addAtPose({x: side * 2.2, z: -1}, () => addRange(builder, createBlock(scheme, {width: 9, depth: 6.5, storeys: 3})));
  builder.addAtPose({x: -side * 2.8, z: -0.2}, () => addKeep(builder, scheme, random.nextBetween(16, 20)));
  addUplights(builder, {plan});
}
