import {type Builder, createParabola, interpolateTable, type Landmark, listPoints, type Point3, sampleRange, type Span, type Surface} from '@veduta/painter/models/kit';
import {addDeck, addFlagpole, addPier, addTruss, CONCRETE, NEW_ZEALAND_FLAG} from '@veduta/painter/models/parts';

const PALE_STEEL: Surface = {color: 0xa8b4bc, material: 'metal', floodlight: 0x60b0ff};
const ARCH_STEEL: Surface = {...PALE_STEEL, floodlight: 0xffc860};

const PANEL_COUNT = 24;
/** Positions along the bridge are panel indices. The navigation span lies off centre, towards the North Shore. */
const PIER_PANELS = [0, 4, 9, 20, 24];
const ARCH = {firstPanel: 8, lastPanel: 21, rise: 10.5};
/** `[panel, y]` of the chord under the deck, which dips to each pier. */
const SOFFIT = listPoints([0, 0.4], [2, 1.6], [4, -0.2], [6.5, 1.6], [9, -0.8], [11, 3], [18, 3], [20, -0.8], [22, 1.6], [24, 0.4]);

function getPanelX(length: number, panel: number): number {
  return (panel / PANEL_COUNT - 0.5) * length;
}

function addDeckTruss(builder: Builder, {length, deck}: Span): void {
  const lowerChord = sampleRange(PANEL_COUNT + 1, (_fraction, panel): Point3 => [getPanelX(length, panel), interpolateTable(SOFFIT, panel), deck.width / 2]);
  const upperChord = lowerChord.map(([x, , z]): Point3 => [x, deck.height - 0.5, z]);
  builder.mirrorZ(() => addTruss(builder, PALE_STEEL, {lowerChord, upperChord, thickness: 0.48}));
}

/** The arch rises between the original lanes and those that were clipped on at each side. */
function addNavigationArch(builder: Builder, {length, deck}: Span): void {
  const [startX, endX] = [ARCH.firstPanel, ARCH.lastPanel].map(panel => getPanelX(length, panel));
  const z = deck.width / 2 - 0.7;
  const pointCount = ARCH.lastPanel - ARCH.firstPanel;
  const upperChord = createParabola({from: [startX - 2, deck.height, z], to: [endX + 2, deck.height, z], rise: ARCH.rise, pointCount});
  const lowerChord = createParabola({from: [startX + 2, -0.8, z], to: [endX - 2, -0.8, z], rise: ARCH.rise + 1.6, pointCount});
  builder.mirrorZ(() => {
    addTruss(builder, ARCH_STEEL, {lowerChord, upperChord, thickness: 0.58});
    addFlagpole(builder, {height: 3.6, pattern: NEW_ZEALAND_FLAG, x: (startX + endX) / 2, y: deck.height + ARCH.rise, z});
    builder.addFeature(() => lowerChord.slice(2, -2).forEach(from => builder.addBeam(ARCH_STEEL, {from, to: [from[0], deck.height - 0.5, z], thickness: 0.22})));
  });
  builder.addFeature(() => upperChord.slice(2, -2).forEach(from => builder.addBeam(ARCH_STEEL, {from, to: [from[0], from[1], -z], thickness: 0.3})));
  builder.addLight({radius: 18, x: (startX + endX) / 2, y: deck.height + 4, z: deck.width});
}

export const harbourBridge: Landmark = {
  site: 'span',
  length: [44, 66],
  deck: {height: 4, width: 7},
  build(builder, span) {
    addDeck(builder, PALE_STEEL, span);
    addDeckTruss(builder, span);
    addNavigationArch(builder, span);
    for (const panel of PIER_PANELS) addPier(builder, CONCRETE, {width: 1.8, depth: span.deck.width + 0.6, top: interpolateTable(SOFFIT, panel), x: getPanelX(span.length, panel)});
  },
};
