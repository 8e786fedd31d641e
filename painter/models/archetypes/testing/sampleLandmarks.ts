import {createBridge, createBuilding, createLighthouse, createMountain, createStadium, listPoints} from '@veduta/painter/models/archetypes';

const palette = {wall: 0xe2c8a0, roof: 0x5c9488, trim: 0xf6eee0, accent: 0xb04838};
const BLOCK = {size: [12, 9], height: 8};
const SAIL = listPoints([-6, 0], [6, 0], [5, 16], [-6, 28]);

function createSamples(values, createLandmark) {
  return Object.fromEntries(values.split(' ').map(value => [value, createLandmark(value)]));
}

function mapSamples(specs, createLandmark) {
  return Object.fromEntries(Object.entries(specs).map(([name, spec]) => [name, createLandmark(spec)]));
}

function createStage(stage, features) {
  return createBuilding({palette, volumes: {block: [stage]}, features});
}

function createBlock(options, features) {
  return createStage({...BLOCK, ...options}, features);
}

/** A small landmark for every value of every option in docs/landmarks.md. */
export const SAMPLE_LANDMARKS = {
  facade: createSamples(
    'windows pedimented shuttered mullioned halfTimbered slits arches pairedArches blindArches belfry loggia lancets pilasters pairedColumns niches sculpted oculi clocks piers grid ribbons fins balconies',
    facade => createBlock({facade}),
  ),
  structure: createSamples('curtainWall diagrid colonnade columns stilts arcade viaduct gate timber lattice steps rampart basin cliff woods waterfall', facade =>
    createBlock({facade, bays: 3}),
  ),
  plan: createSamples('round rounded triangle lens semicircle cross tripod redented star court horseshoe crescent', plan =>
    createBlock({plan, size: 18, height: 5, facade: 'windows', roof: {type: 'hip', height: 2}}),
  ),
  deformation: mapSamples({taper: {taper: 0}, bulge: {bulge: 0.2}, twist: {twist: 40}, shift: {shift: [4, 0]}, slope: {slope: 5}, courtyard: {thickness: 2.5}}, options =>
    createBlock({...options, height: 16, facade: 'grid'}),
  ),
  pattern: createSamples('ashlar speckle mosaic rusticated stripes quoins panels bands checker flutes', pattern => createBlock({pattern, facade: 'arches', bays: 3})),
  roof: createSamples(
    'pyramid spire concave pavilion stepped dome pointedDome onionDome bulbousDome bellDome helm shikhara gable steppedGable dutchGable pediment barrel patterned thai hip mansard curved curvedHip saddle slab',
    type => createBlock({height: 4, roof: {type, height: 6}}),
  ),
  parapet: createSamples('balustrade urns statues battlements machicolations pinnacles gables gallery', parapet => createBlock({parapet})),
  corner: createSamples('buttresses pinnacles turrets towers bastions cupolas chhatris urns statues', corners => createBlock({corners})),
  finial: createSamples('spike cross crescent star rings ball lantern mast beacon smoke', finial => createBlock({size: 3, height: 3, finial})),
  feature: createSamples(
    'portal window archedWindow tracery niche iwan rose clock panel sign latticePanel relief coatOfArms statue column portico pediment frontispiece balcony flyingButtress stairs',
    type => createBlock({}, [{type, on: 'block', size: [4, 5], y: 2.5}]),
  ),
  statue: createSamples('figure buddha head equestrian quadriga bird fish horse lion cattle deer bear sheep dog', statue => createStage({statue, height: 9})),
  'held object': createSamples('sword spear cross torch trumpet wreath shield book orb', rightHand => createStage({statue: 'figure', height: 9, rightHand})),
  part: createSamples('sphere geodesicDome shell obelisk column torii wheel windmillSails fountain waterJet shrub flowerBed rock tree cypress palm', part =>
    createStage({part, height: 16}),
  ),
  'free form': mapSamples(
    {
      outline: {outline: SAIL, depth: 6, facade: 'curtainWall'},
      stairway: {outline: listPoints([-6, 0], [6, 0], [6, 8]), depth: 4, facade: 'steps'},
      hillside: {outline: listPoints([-12, 0], [12, 0], [0, 8], [-12, 8]), depth: 10, facade: 'woods'},
      rockArch: {path: listPoints([-8, 0, 0], [0, 12, 0], [8, 0, 0]), thickness: [6, 4, 5], facade: 'cliff'},
      profile: {profile: listPoints([2, 0], [1, 8], [5, 13], [0, 18]), isSmooth: true, pattern: 'checker'},
      path: {path: listPoints([-8, 0, 0], [0, 16, 0], [8, 0, 0]), thickness: [2, 1, 2], isSmooth: true},
    },
    createStage,
  ),
  pylon: createSamples('portal braced twin single aFrame invertedY', pylon => createBridge({palette, structure: {type: 'cableStayed', height: 22, pylon}})),
  arch: createSamples('pair trussed single diagonal', ribs => createBridge({palette, structure: {type: 'arch', height: 12, ribs}})),
  truss: createSamples('flat camelback lenticular cantilever', profile => createBridge({palette, structure: {type: 'truss', height: 7, count: 2, profile}})),
  bridge: createSamples('suspension lift stone beam', type => createBridge({palette, structure: {type, height: 16, count: 4}})),
  field: createSamples('soccer gridiron track baseball cricket sand', field => createStadium({palette, bowl: {size: [36, 28], height: 6}, field})),
  canopy: createSamples('ring sides', canopy => createStadium({palette, bowl: {size: [36, 28], height: 7, facade: 'fins'}, field: 'soccer', canopy, hasLightTowers: true})),
  lighthouse: createSamples('bands spiral', pattern => createLighthouse({palette, shaft: {size: 7, height: 24, pattern}})),
  mountain: createSamples('ridge horn', shape => createMountain({cover: 'rock', masses: [{shape, skyline: listPoints([-14, 0], [0, 14], [14, 0]), depth: 20}]})),
};
