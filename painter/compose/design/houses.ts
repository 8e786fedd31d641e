import {pickHouseDesign} from '@veduta/painter/models/houses/houseDesign';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {Random} from '@veduta/painter/models/kit';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';

/** Returns `layout` with a type and colors for every house that has none, picked by the house's seed. */
export function addHouseDesigns(layout: Layout): Layout {
  function addDesign<Instance extends Pick<LayoutObject, 'model' | 'seed'>>(instance: Instance): Instance {
    const {model, seed} = instance;
    if (model.type !== 'house' || model.design) return instance;
    return {...instance, model: {...model, design: pickHouseDesign(getHouseKit(model.kit), model, layout.environment, new Random(seed))}};
  }

  const {objects, world} = layout;
  return {...layout, objects: objects.map(addDesign), ...(world && {world: {...world, batches: world.batches.map(addDesign)}})};
}
