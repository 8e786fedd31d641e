import {createMass, type Mass} from '@veduta/painter/models/houses/parts/mass';
import {addPaperLantern} from '@veduta/painter/models/houses/parts/wallFittings';
import {type Builder, insetPolygon} from '@veduta/painter/models/kit';
import {addCurvedRoof, addGabledCurvedRoof, addTimberStorey} from '@veduta/painter/models/parts';

const EAVES_OVERHANG = 2.1;
const TIER_INSET = 0.8;
const SKIRT_RISE = 1.4;

/** An East Asian hall of `tierCount` storeys under a hip-and-gable roof, hung with lanterns. Its frame is of the trim. */
export function addTimberHall(builder: Builder, hall: Mass, tierCount: number): void {
  const {wall, roof, trim, accent, width, depth, height, plan} = hall;
  const eaves = {width: width + EAVES_OVERHANG * 2, depth: depth + EAVES_OVERHANG * 2, fascia: accent, y: height - 0.1};
  addTimberStorey(builder, trim, {plan, height, wall});
  builder.repeatAt(insetPolygon(plan, -1.4), () => addPaperLantern(builder, {scale: 1.6, y: height - 0.8}));
  if (tierCount === 1) {
    addGabledCurvedRoof(builder, roof, {...eaves, height: eaves.depth * 0.42, gable: wall});
    return;
  }
  const upper = createMass(hall, {width: width - TIER_INSET * 2, depth: depth - TIER_INSET * 2, height: height * 0.85});
  addCurvedRoof(builder, roof, {...eaves, height: SKIRT_RISE, topWidth: upper.width, topDepth: upper.depth});
  builder.addAtPose({y: height + SKIRT_RISE - 0.2}, () => addTimberHall(builder, upper, tierCount - 1));
}
