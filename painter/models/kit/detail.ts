/** A part is silhouette unless a model adds it inside `addFeature`, `addTrim`, `addMolding` or `addFineDetail`. */
export const PART_CLASSES = ['silhouette', 'feature', 'trim', 'molding', 'fine'] as const;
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
  /** View units per scene unit, which is 1 in the `town` view. It sets the size of leaves and the tessellation of curves. */
  magnification: number;
  /** Keeps the undersides of trim, for a camera that is lower than parts of the model. */
  hasUndersides?: boolean;
}

export const DETAIL_LEVELS = {
  near: {finestPart: 'fine', minThickness: 0.02, minSpacing: 0, hasSolidLattices: false, magnification: 6},
  close: {finestPart: 'molding', minThickness: 0.06, minSpacing: 0.26, hasSolidLattices: false, magnification: 2.5},
  full: {finestPart: 'trim', minThickness: 0.06, minSpacing: 0.26, hasSolidLattices: false, magnification: 1},
  medium: {finestPart: 'feature', minThickness: 0.2, minSpacing: 0.9, hasSolidLattices: false, magnification: 1},
  low: {finestPart: 'feature', minThickness: 0.36, minSpacing: 2, hasSolidLattices: true, magnification: 1},
  silhouette: {finestPart: 'silhouette', minThickness: 0.36, minSpacing: 2, hasSolidLattices: true, magnification: 1},
} as const satisfies Record<string, LevelOfDetail>;
