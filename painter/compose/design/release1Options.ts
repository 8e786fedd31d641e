import type {DesignOptions} from '@veduta/painter/compose/design/designOptions';

/** Version 1 layouts store no design, so their migration picks from these lists again. Changing one would recolor pictures that users own. */
export const RELEASE_1_DESIGN_OPTIONS: DesignOptions = {
  tintHues: {
    freezing: [0xd8e6fc, 0xe8dcf8, 0xccf0ec, 0xc8d0ff, 0xeeeef0, 0xbce4fc],
    cold: [0x88a4d8, 0xb09cc8, 0x78b0b0, 0x9094e0, 0xa4acb0, 0x68a8d0],
    mild: [0x98ccf8, 0xfcc4d0, 0xa8e8cc, 0xccc0fc, 0xffe8cc, 0x88e0e8],
    warm: [0xffe0b0, 0xffd0c0, 0xffeca8, 0xffd4dc, 0xffd8a0, 0xfff4e0],
    hot: [0xffc484, 0xffa490, 0xffd468, 0xffb098, 0xf0cc90, 0xffac60],
    dawn: [0x9db2dc, 0xd0a8d0, 0x90c4cc, 0xaca0e8, 0xc4b8c8, 0x80b4e4],
    golden: [0xa8688a, 0xc87858, 0x8060a8, 0xc05c6c, 0xb88860, 0x9c58a0],
    night: [0x131f4c, 0x2c1848, 0x0a2c40, 0x1c1860, 0x34183c, 0x082858],
  },
  posterMotifs: {fair: ['rings', 'rays', 'lines', 'arches', 'waves'], overcast: ['billows', 'scallops', 'strata'], veiled: ['lines', 'waves', 'strata']},
  colorways: [
    {hueShift: 0, horizonTint: 0xfff4d8, bandInk: 0x9c2c2c},
    {hueShift: -0.048, horizonTint: 0xffe8a0, bandInk: 0x124c4c},
    {hueShift: 0.035, horizonTint: 0xffd0c0, bandInk: 0x40285c},
    {hueShift: -0.025, horizonTint: 0xffc898, bandInk: 0x1a2c54},
  ],
  // Cobalt with rose, cerulean with lemon, ultramarine with coral, turquoise with violet, and cobalt with viridian.
  skyMixtures: [
    {hueShift: 0.015, accent: 0xf8b4d0, hasWhiteSun: false},
    {hueShift: 0, accent: 0xfff4c8, hasWhiteSun: true},
    {hueShift: 0.05, accent: 0xffd0d0, hasWhiteSun: true},
    {hueShift: -0.022, accent: 0xc8b8f8, hasWhiteSun: false},
    {hueShift: 0.035, accent: 0xa8e8e4, hasWhiteSun: true},
  ],
  vignettes: [
    {strokeSlant: 0.08, raggedness: 21, isOval: 0, isTaped: 0},
    {strokeSlant: -0.2, raggedness: 16, isOval: 0, isTaped: 1},
    {strokeSlant: -0.55, raggedness: 34, isOval: 0, isTaped: 0},
    {strokeSlant: 0.3, raggedness: 12, isOval: 1, isTaped: 0},
  ],
  paperMotifs: {
    open: ['rings', 'waves', 'starburst', 'arches', 'petals', 'contours', 'iris', 'swags', 'cloudTunnel'],
    covered: ['cloudBanks', 'cloudTunnel', 'waves', 'swags', 'cloudBanks', 'contours', 'arches'],
  },
  paperSurrounds: [false, true, false],
  paperHueShifts: [0, -0.014, 0.007, -0.007, 0.012],
  backlights: [0xffa850, 0xff9068, 0xffc070],
  rayCounts: [12, 16, 20],
  rayShapes: ['points', 'points', 'petals', 'petals', 'flames', 'flames'],
};
