import illustration from '@veduta/painter/models/scene/testing/release1/illustration.json';
import miniature from '@veduta/painter/models/scene/testing/release1/miniature.json';
import miniaturePro from '@veduta/painter/models/scene/testing/release1/miniaturePro.json';
import papercut from '@veduta/painter/models/scene/testing/release1/papercut.json';
import pixel from '@veduta/painter/models/scene/testing/release1/pixel.json';
import watercolor from '@veduta/painter/models/scene/testing/release1/watercolor.json';

/** Briefs and layouts exactly as release 1.0 stored them. The JPEG of the same name is what it painted. Never regenerate these files. */
export const RELEASE_1_SCENES = {illustration, miniature, miniaturePro, papercut, pixel, watercolor};
