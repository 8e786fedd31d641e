import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import type {Volume} from '@veduta/painter/models/archetypes/volumes/stageSpec';

function createFrame(z: number, height: number): Volume<never> {
  return [{z, outline: listPoints([height * 0.2 + 5, 0], [0, height]), depth: 2.6}];
}

export const arcticCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf6f8fa, glass: 0x486888, material: 'concrete'},
  volumes: {
    westFrame: createFrame(12, 28),
    secondFrame: createFrame(9, 24),
    thirdFrame: createFrame(6, 20.5),
    fourthFrame: createFrame(3, 17.5),
    fifthFrame: createFrame(0, 15),
    sixthFrame: createFrame(-3, 13.5),
    seventhFrame: createFrame(-6, 15.5),
    eastFrame: createFrame(-9, 18.5),
    glassFront: [{z: 13.3, outline: listPoints([9, 0], [0, 24]), depth: 0.4, facade: 'curtainWall', color: 'glass'}],
    cross: [{z: 13.9, outline: listPoints([0.5, 0], [0.5, 13], [4, 13], [4, 14], [0.5, 14], [0.5, 23], [0, 23]), depth: 0.6}],
  },
});
