import {type Builder, getSine, listPoints, sampleRange, type Surface} from '@veduta/painter/models/kit';

const FOAM: Surface = {color: 0xd8f4f0, material: 'plaster'};
const FOAM_HEIGHT = 0.14;

/** Two ribbons of foam that spread from the bow of a boat of this `length`, which heads towards +x. */
export function addWake(builder: Builder, {length}: {length: number}): void {
  const sections = sampleRange(10, along => {
    const x = length * (0.5 - along * 1.3);
    const z = Math.sqrt(along) * length * 0.26 + 0.1 * getSine(along * 1260);
    return listPoints([x, FOAM_HEIGHT, z], [x, FOAM_HEIGHT, Math.max(0, z - 0.5 * (1 - along))]);
  });
  builder.addFeature(() => builder.mirrorZ(() => builder.addSkin(FOAM, {sections, isOpen: true})));
}
