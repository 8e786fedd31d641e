import {SCENE_EVENTS, type SceneEvent, type View} from '@veduta/domain/sceneOptions';
import type {FurnishingId} from '@veduta/painter/compose/life/props';
import type {TownEvent} from '@veduta/painter/compose/town/activity';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

type Composition = Pick<Layout, 'base' | 'view' | 'objects' | 'movers' | 'effects'>;

/** An event of many models needs this many, so that some stay in view behind houses and trees. */
const MIN_GROUP_SIZE = 3;

/** In the other views, buildings or the glass can hide a rainbow. */
const OPEN_SKY_VIEWS: readonly View[] = ['town', 'skyline'];

function countModels({objects, movers}: Composition, modelId: FurnishingId): number {
  const isMatch = ({model}: {model: ModelReference}): boolean => 'id' in model && model.id === modelId;
  const copyCounts = movers.filter(isMatch).map(({motion}) => (motion.type === 'path' ? motion.copyCount : 1));
  return copyCounts.reduce((sum, copyCount) => sum + copyCount, objects.filter(isMatch).length);
}

/** Returns the event that a picture is known to show. `plannedEvent` alone proves nothing, because a composer omits what finds no room. */
export function findPaintedEvent(composition: Composition, plannedEvent: TownEvent): SceneEvent | null {
  const hasModels = (modelId: FurnishingId, minCount = 1): boolean => countModels(composition, modelId) >= minCount;
  // On any other base, the frame cuts off part of the ground.
  const isGroundInView = composition.base === 'plinth' || composition.base === 'island';
  const groundEvent = isGroundInView ? plannedEvent : 'none';

  const isPainted: Record<SceneEvent, boolean> = {
    fireworks: hasModels('firework'),
    skyLanterns: hasModels('risingLanterns'),
    rainbow: composition.effects.includes('rainbow') && OPEN_SKY_VIEWS.includes(composition.view),
    balloons: hasModels('balloon'),
    christmas: isGroundInView && hasModels('christmasTree'),
    skating: groundEvent === 'skating' && hasModels('skater', MIN_GROUP_SIZE),
    regatta: groundEvent === 'regatta' && hasModels('sailboat', MIN_GROUP_SIZE),
    fair: groundEvent === 'fair' && hasModels('carousel'),
    market: groundEvent === 'market' && hasModels('marketStall', MIN_GROUP_SIZE),
  };
  return SCENE_EVENTS.find(event => isPainted[event]) ?? null;
}
