/** The land is a rounded square centred on the origin, with its surface at y = 0. */
export const LAND = {size: 100, cornerRadius: 15, bottom: -5} as const;

export const WATER_LEVEL = -2.2;

export const ROAD = {width: 4.6, top: 0.09} as const;

/** The plinth's upright face, which carries the town's name, lies `overhang` outside the land's outline. */
export const PLINTH = {bottom: -11, faceBottom: -10.5, faceTop: -5.6, overhang: 1.4} as const;

/** Returns the distance from the land's outline, which is negative outside it. */
export function getEdgeDistance(x: number, z: number): number {
  const straightHalfSize = LAND.size / 2 - LAND.cornerRadius;
  const beyondX = Math.abs(x) - straightHalfSize;
  const beyondZ = Math.abs(z) - straightHalfSize;
  return LAND.cornerRadius - (beyondX > 0 && beyondZ > 0 ? Math.sqrt(beyondX * beyondX + beyondZ * beyondZ) : Math.max(beyondX, beyondZ));
}
