interface StreetFraming {
  focalLength: number;
  /** A fraction of the picture's height. The camera rises with it, so that the nearest figures keep their size. */
  horizon: number;
  /** The camera's position, as a fraction of the way from the center line to the curb. */
  offset: number;
  /** How far the street leads sideways, per unit of distance. */
  bearing: number;
  /** The sun's angle from the street, and the landmark's. */
  light: number;
  yaw: number;
}

/** Low horizons alternate with high ones, so that a plan looks different when it returns. */
export const STREET_FRAMINGS: readonly StreetFraming[] = [
  {focalLength: 185, horizon: 0.265, offset: 0.45, bearing: 0.07, light: 34, yaw: 24},
  {focalLength: 175, horizon: 0.325, offset: -0.2, bearing: 0, light: 26, yaw: 32},
  {focalLength: 170, horizon: 0.215, offset: -0.3, bearing: -0.08, light: 24, yaw: 18},
  {focalLength: 190, horizon: 0.3, offset: 0.5, bearing: 0.08, light: 30, yaw: 28},
  {focalLength: 195, horizon: 0.24, offset: 0.1, bearing: -0.03, light: 40, yaw: 20},
];
