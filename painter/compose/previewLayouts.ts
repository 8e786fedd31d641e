import type {Brief} from '@veduta/domain/brief';
import {getTownCrops} from '@veduta/domain/framing';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import type {Color} from '@veduta/painter/models/kit';
import {DEFAULT_VIEWPORT} from '@veduta/painter/models/scene/camera';
import type {Layout, LayoutObject, Mover} from '@veduta/painter/models/scene/layout';

/** A preview has three eighths of a Standard picture's width, and a quarter of a Pro one's. */
const PREVIEW_DETAIL_FACTOR = 0.5;
const PREVIEW_LIGHT_PIXELS_PER_UNIT = 4;
const CLAY_PLINTH_COLOR: Color = 0x142952;

/** Returns the layout of `brief` without the detail that a preview's size cannot show. */
export function composePreviewLayout(brief: Brief): Layout {
  const layout = composeLayout(brief);
  const {profile, world} = layout;
  return {
    ...layout,
    // The app lays the clay model over this picture, and crops both with the fixed crops of the `town` view.
    ...(layout.base === 'plinth' && {camera: {...layout.camera, viewport: DEFAULT_VIEWPORT}, crops: getTownCrops(brief.style)}),
    profile: {...profile, lightPixelsPerUnit: PREVIEW_LIGHT_PIXELS_PER_UNIT},
    ...(world && {world: {...world, detailFactor: world.detailFactor * PREVIEW_DETAIL_FACTOR}}),
  };
}

/** Seasonal decorations, people and street furniture are all props or fixtures. */
function isPermanent({model}: LayoutObject): boolean {
  return model.type !== 'prop' && model.type !== 'fixture';
}

/** A bare white tree vanishes against the white ground. */
function addFoliage(object: LayoutObject): LayoutObject {
  return object.model.type === 'tree' ? {...object, model: {...object.model, foliage: 'summer'}} : object;
}

function isVehicle({motion}: Mover): boolean {
  return motion.type === 'path' && (motion.gait === 'roll' || motion.gait === 'sail');
}

/** Returns the town of `composePreviewLayout` with its buildings, plants and traffic alone, so that the two can be shown one over the other. */
export function composeClayLayout(brief: Brief): Layout {
  const layout = composePreviewLayout(brief);
  return {
    ...layout,
    light: {...layout.light, mood: undefined},
    sky: {...layout.sky, floorColor: undefined},
    ground: {...layout.ground, plinthColor: CLAY_PLINTH_COLOR},
    objects: layout.objects.filter(isPermanent).map(addFoliage),
    movers: layout.movers.filter(isVehicle),
  };
}
