interface StreetFraming {
  focalLength: number;
  /** Added to the plan's eye height. */
  eyeLift: number;
  /** A fraction of the picture's height. */
  horizon: number;
  /** The camera's position, as a fraction of the way from the center line to the curb. */
  offset: number;
  /** How far the street leads sideways, per unit of distance. */
  bearing: number;
  /** The sun's angle from the street, and the landmark's. */
  light: number;
  yaw: number;
}

/** Views from the street alternate with views from a balcony, so that a plan looks different when it returns. */
export const STREET_FRAMINGS: readonly StreetFraming[] = [
  {focalLength: 185, eyeLift: 0, horizon: 0.265, offset: 0.45, bearing: 0.07, light: 34, yaw: 22},
  {focalLength: 180, eyeLift: 4.6, horizon: 0.39, offset: -0.2, bearing: 0, light: 26, yaw: 30},
  {focalLength: 170, eyeLift: -1, horizon: 0.2, offset: -0.3, bearing: -0.09, light: 24, yaw: 12},
  {focalLength: 195, eyeLift: 2.8, horizon: 0.34, offset: 0.5, bearing: 0.09, light: 30, yaw: 26},
  {focalLength: 205, eyeLift: -0.6, horizon: 0.235, offset: 0.1, bearing: -0.03, light: 42, yaw: 16},
];
