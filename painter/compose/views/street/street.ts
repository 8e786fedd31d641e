import {type Side, SIDES, type ViewPlan} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {clamp, getSine, interpolate, type Point2, type Range, sampleRange} from '@veduta/painter/models/kit';

/** What lies between the two curbs. */
type StreetBed = 'road' | 'paving' | 'canal' | 'path';

export interface StreetPlan extends ViewPlan {
  bed: StreetBed;
  /** From the center line to the curbs, and to the facades. */
  curb: number;
  halfWidth: number;
  /** Of the ground at the foot of the picture. It sets the camera's height. */
  footerDistance: number;
  /** How far the street swings sideways. */
  bend: number;
  /** How far it climbs. */
  rise?: number;
  /** What replaces the houses on one side. A waterfront neighborhood always has water there. */
  openSide?: 'water' | 'garden';
  /** Adds what only this plan has, before anything else takes the ground. */
  addFeatures?: (builder: WorldBuilder, street: Street) => void;
}

/** The nearest ground that any street shows. */
export const NEAR_END = 10;

/** A street that leads from under the camera to a landmark. Positions on it are a distance from the camera and an offset to the right of its center line. */
export class Street {
  constructor(
    readonly plan: StreetPlan,
    /** The side that the plan's open side and bend are on. */
    readonly side: Side,
    readonly length: number,
    /** The camera's offset. */
    private readonly cameraOffset: number,
    /** How far the street leads to the right, per unit of distance. It moves the landmark off the picture's center. */
    private readonly bearing: number,
  ) {}

  /** The sides that have houses. */
  get builtSides(): Side[] {
    return SIDES.filter(side => !this.plan.openSide || side !== this.side);
  }

  /** The offset of the quay on a side that is open to the water. */
  get quayOffset(): number {
    return this.side * (this.plan.curb + 3.2);
  }

  getPoint(distance: number, offset: number): Point2 {
    const progress = clamp(distance / this.length, 0, 1);
    const swing = this.side * this.plan.bend * getSine(180 * progress) ** 2;
    return [offset + swing + this.bearing * distance - this.cameraOffset * (1 - 0.6 * progress), -distance];
  }

  getLine(offset: number, from = NEAR_END, to = this.length): Point2[] {
    return sampleRange(Math.ceil(Math.abs(to - from) / 3) + 1, fraction => this.getPoint(interpolate(from, to, fraction), offset));
  }

  getOffset([x, z]: Point2): number {
    return x - this.getPoint(-z, 0)[0];
  }

  getLevel(distance: number): number {
    return (this.plan.rise ?? 0) * clamp((distance - STAIRS_RANGE[0]) / (STAIRS_RANGE[1] - STAIRS_RANGE[0]), 0, 1);
  }

  /** Returns distances about `spacing` apart, from `from` to the street's end. */
  listDistances(from: number, spacing: number): number[] {
    return sampleRange(Math.max(0, Math.floor((this.length - from) / spacing)) + 1, (_fraction, index) => from + index * spacing);
  }
}

/** A street that rises does so between these distances. */
export const STAIRS_RANGE: Range = [22, 58];
