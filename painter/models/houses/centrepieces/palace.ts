import {createRelease1Palace} from '@veduta/painter/models/houses/centrepieces/release1/palace';
import {addBlockWalls, addEntranceBay, addLanternTower, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addChhatri, addUplights} from '@veduta/painter/models/parts';

/** An Indian palace: an arcaded range between towers with domed kiosks, under a belvedere. */
export function createPalace(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding({...style, roofPitch: 0}, buildPalace), apron: 'garden', release1: createRelease1Palace(style)};
}

function buildPalace(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const range = createBlock(scheme, {width: random.nextBetween(17, 22), depth: 10, storeys: 2});
  const tower = createBlock(scheme, {width: 3.8, depth: 3.8, storeys: 3});

  addRange(builder, range, {isArcaded: true});
  addLanternTower(builder, scheme, {stageTop: random.nextBetween(13.5, 16.5)});
  builder.addAtPose({z: range.depth / 2}, () => addEntranceBay(builder, scheme, {width: 7.4, depth: 4.6}));
  builder.mirrorX(() =>
    builder.addAtPose({x: range.width / 2 - 0.6, z: range.depth / 2 - 0.8}, () => {
      addBlockWalls(builder, tower);
      addChhatri(builder, scheme.trim, {radius: 1.7, height: 2.6, dome: scheme.accent, y: tower.height});
    }),
  );
  addUplights(builder, {plan: range.plan});
}
