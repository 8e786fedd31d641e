import {addCivicDoor, addCladding, type CivicDesign} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, getCosine, insetPolygon, listPoints, type Polygon} from '@veduta/painter/models/kit';
import {addBand, addCrenellations, addSpire, addWindow} from '@veduta/painter/models/parts';

const CURTAIN_HEIGHT = 5.5;

interface Bastion {
  height: number;
  sides: number;
  isRoofed: boolean;
}

export function addBastion(builder: Builder, {wall, roof, trim, roofPitch, arch}: CivicDesign, {height, sides, isRoofed}: Bastion): void {
  const radius = sides === 4 ? 2.6 : 2.1;
  const platform = createCircle(radius + 0.35, sides);
  builder.addLathe(wall, {profile: listPoints([radius + 0.6, 0], [radius, height * 0.5], [radius, height - 1.5], [radius + 0.35, height - 1], [radius + 0.35, height]), sides});
  addBand(builder, trim, {plan: platform, projection: 0.06, y: height - 1});
  builder.repeatAround({count: 4, radius: radius * getCosine(180 / sides)}, () => addWindow(builder, {width: 0.6, height: 1.5, shape: arch, frame: trim, y: height - 3.6}));
  if (isRoofed) addSpire(builder, roof, {radius: radius + 1, height: radius * roofPitch * 2.4, sides, finial: 'spike', y: height});
  else addCrenellations(builder, wall, {plan: platform, y: height});
}

export function addCurtainWalls(builder: Builder, design: CivicDesign, plan: Polygon): void {
  const {wall} = design;
  builder.addPrism(wall, {plan, holes: [insetPolygon(plan, 1.3)], height: CURTAIN_HEIGHT});
  addCrenellations(builder, wall, {plan, y: CURTAIN_HEIGHT});
  builder.forEachFacade(plan, ({index, width}) => {
    addCladding(builder, wall, {cladding: 'masonry', width, height: CURTAIN_HEIGHT});
    if (index === 0) addCivicDoor(builder, design, {scale: 1.2});
  });
}
