import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {type Builder, createCircle, liftPlan, listPoints, type Point2, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import type {Enclosure} from '@veduta/painter/models/world/worldSchema';

const RIM_Y = -1.2;
/** The land and its water sit in a well of this depth. */
const WELL_Y = WATER_LEVEL - 1;

/** `[overhang, fraction of the height]` points, from the table up to the name band. */
const FOOT_PROFILES: Record<Enclosure['pedestal']['form'], Point2[]> = {
  turned: smoothCurve(listPoints([3, 0], [4.5, 0.15], [4.4, 0.5], [1.4, 0.72], [0, 1])),
  flared: listPoints([5, 0], [5, 0.3], [3.2, 0.34], [3.2, 0.62], [1.5, 0.66], [1.5, 0.96], [0, 1]),
  footed: smoothCurve(listPoints([-6, 0.5], [1, 0.5], [2.2, 0.68], [1.4, 0.88], [0, 1])),
};
/** From the name band up to the rim. */
const SHOULDER_PROFILE = smoothCurve(listPoints([0, 0], [1.5, 0.25], [1.4, 0.75], [-1.8, 1]));

/** Adds the base of a snow globe or a bell jar. The style draws the glass, the table and the room. */
export function addPedestal(builder: Builder, {floorY, pedestal, name}: Enclosure): void {
  const metal: Surface = {color: pedestal.metal, material: 'gold'};
  const [bandBottom, bandTop] = [name.y - name.height / 2, name.y + name.height / 2];
  const fitProfile = (profile: Point2[], bottom: number, top: number): Point2[] => profile.map(([overhang, rise]) => [name.radius + overhang, bottom + rise * (top - bottom)]);

  function addRing(radius: number, y: number, thickness: number): void {
    const circle = liftPlan(createCircle(radius, 96), y);
    builder.addTube(metal, {path: [...circle, circle[0]], radius: thickness, yaw: 180});
  }

  builder.addLathe(
    {color: pedestal.color, material: 'plinth'},
    {profile: [...fitProfile(FOOT_PROFILES[pedestal.form], floorY, bandBottom), ...fitProfile(SHOULDER_PROFILE, bandTop, RIM_Y), [pedestal.radius, WELL_Y]]},
  );
  for (const y of [bandBottom, bandTop]) addRing(name.radius + 0.1, y, 0.45);
  addRing(pedestal.radius + 0.7, RIM_Y, 1.1);
  if (pedestal.form !== 'footed') return;
  const footRadius = (bandBottom - floorY) * 0.3;
  builder.repeatAround({count: 6, radius: name.radius - 2, y: floorY + footRadius, yaw: 30}, () =>
    builder.addSphere(metal, {radius: footRadius, subdivision: 2, scale: [2, 1, 2]}),
  );
}
