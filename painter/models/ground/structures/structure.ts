import type {Builder, Color} from '@veduta/painter/models/kit';

/** What a layout decides about a structure. `width` runs along x and `depth` along z. */
export interface StructureOptions {
  width: number;
  height: number;
  depth: number;
  color: Color;
}

export type BuildStructure = (builder: Builder, options: StructureOptions) => void;
