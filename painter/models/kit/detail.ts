/** A part is silhouette unless a model adds it inside `addFeature` or `addTrim`. */
export const PART_CLASSES = ['silhouette', 'feature', 'trim'] as const;
export type PartClass = (typeof PART_CLASSES)[number];

export interface LevelOfDetail {
  /** Parts of a finer class are dropped. */
  finestPart: PartClass;
  /** Beams, wires, tubes and cylinders are thickened to this, in scene units. */
  minThickness: number;
  /** Bays that repeat by spacing, such as windows and columns, are at least this wide, in scene units. */
  minSpacing: number;
  /** Gives lattices a dark core, for styles in which open bracing turns into noise. */
  hasSolidLattices: boolean;
}

export const DETAIL_LEVELS = {
  full: {finestPart: 'trim', minThickness: 0.06, minSpacing: 0, hasSolidLattices: false},
  medium: {finestPart: 'feature', minThickness: 0.2, minSpacing: 0.9, hasSolidLattices: false},
  low: {finestPart: 'feature', minThickness: 0.36, minSpacing: 2, hasSolidLattices: true},
  silhouette: {finestPart: 'silhouette', minThickness: 0.36, minSpacing: 2, hasSolidLattices: true},
} as const satisfies Record<string, LevelOfDetail>;
