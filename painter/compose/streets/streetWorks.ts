import type {HouseKitId} from '@veduta/atlas/listedCity';
import {getHeading, getTangent} from '@veduta/painter/compose/geometry/polylines';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {TUNNEL} from '@veduta/painter/compose/streets/clipStreet';
import {reverseSegment} from '@veduta/painter/compose/streets/streetGraph';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import {type Color, mixColors} from '@veduta/painter/models/kit';
import {TIMBER} from '@veduta/painter/models/parts';

const TIMBER_BRIDGE_KITS: readonly HouseKitId[] = ['japanese', 'chinese', 'southeastAsian'];
const IRON_BRIDGE_KITS: readonly HouseKitId[] = ['northAmerican', 'brownstone', 'victorian', 'highRise', 'african', 'caribbean', 'nordic'];
const IRON_COLORS = [0xc4483a, 0x3f7f78, 0x3f6ca8];
const VERMILION = 0xd8482c;

export function chooseBridge({town, random}: Pick<LayoutBuilder, 'town' | 'random'>, hasLandmarkBridge: boolean, index: number): {id: StructureId; color: Color} {
  const [kit] = town.houseKits;
  const stoneColor = mixColors(town.palette.wall, 0xf4e6c8, 0.55);
  // A landmark bridge has no rival.
  if (hasLandmarkBridge) return {id: 'stoneBridge', color: stoneColor};
  if (town.kind === 'park') return {id: 'timberBridge', color: TIMBER.color};
  if (TIMBER_BRIDGE_KITS.includes(kit) && index === 0) return {id: 'timberBridge', color: VERMILION};
  if (IRON_BRIDGE_KITS.includes(kit) && index % 2 === 0) return {id: 'ironBridge', color: random.pickItem(IRON_COLORS)};
  const isOrnate = index === 0 && town.size === 'city' && (kit === 'haussmann' || kit === 'centralEuropean' || kit === 'easternEuropean');
  return {id: isOrnate ? 'ornateBridge' : 'stoneBridge', color: stoneColor};
}

/** Adds the bridges and tunnel mouths of the street network. */
export function addStreetWorks(builder: LayoutBuilder): void {
  const {bridges, segments} = builder.streets;
  bridges.forEach((bridge, index) => {
    const {id, color} = chooseBridge(builder, builder.site.plan.crossings.length > 0, index);
    builder.addStructure(id, bridge, {color, y: 0});
    builder.obstacles.addShape({...bridge, depth: bridge.depth + 1.6});
  });
  for (const {points, end} of [...segments, ...segments.map(reverseSegment)]) {
    if (end.type !== 'tunnel') continue;
    const ahead = getTangent(points, points.length - 1);
    const setback = TUNNEL.depth / 2 + 2;
    const tunnel = {...TUNNEL, x: end.position[0] + ahead[0] * setback, z: end.position[1] + ahead[1] * setback, yaw: getHeading(ahead) - 90};
    builder.addStructure('tunnel', tunnel, {height: TUNNEL.height, color: builder.town.palette.wall, y: 0});
    builder.obstacles.addShape(tunnel);
  }
}
