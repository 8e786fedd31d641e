import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Palette} from '@veduta/painter/models/archetypes/palette';
import {type Builder, type Surface} from '@veduta/painter/models/kit';
import {addLettering} from '@veduta/painter/models/parts';

const SIGN_BLUE: Surface = {color: 0x3c78c0, material: 'gloss'};

function addGreeting(builder: Builder, {neon}: Palette): void {
  builder.addFeature(() => {
    builder.repeatAlong({length: 18.9, count: 7, y: 17.3, z: 1.35}, ({index}) => addLettering(builder, neon, {text: 'WELCOME'[index], height: 1.4, maxWidth: 1.1}));
    addLettering(builder, SIGN_BLUE, {text: 'TO FABULOUS', height: 0.9, maxWidth: 9, y: 15.2, z: 0.95});
    addLettering(builder, neon, {text: 'LAS VEGAS', height: 1.9, maxWidth: 15.6, y: 12.6, z: 0.95});
    addLettering(builder, SIGN_BLUE, {text: 'NEVADA', height: 0.9, maxWidth: 5.6, y: 10.8, z: 0.95});
  });
}

export const welcomeSign = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xfcf8ec, accent: 0xf04038, material: 'gloss'},
  volumes: {
    posts: [{x: -5.4, row: {count: 2, step: [3.8, 0, 0]}, size: 0.8, height: 25, color: 0x4c98d0}],
    crossbar: [{x: -3.5, y: 24.4, size: [4.6, 0.9], height: 0.8, color: 0x4c98d0}],
    rim: [{y: 8, outline: listPoints([1, 0], [12, 5], [12, 6.4], [1, 11.4], [0, 11.4]), depth: 1.4, color: 0xf8c838}],
    board: [{y: 8.8, outline: listPoints([0.8, 0], [10.8, 4.6], [10.8, 5.2], [0.8, 9.8], [0, 9.8]), depth: 1.8}],
    coins: [{x: -8.1, y: 18, z: 0.9, pitch: 90, row: {count: 7, step: [2.7, 0, 0]}, size: 2.6, plan: 'round', height: 0.4}],
    starburst: [
      {
        x: -3.5,
        y: 25,
        z: 0.7,
        outline: listPoints([0.1, -4], [0.6, -1.4], [2.2, -2.2], [1.4, -0.6], [4, 0], [1.4, 0.6], [2.2, 2.2], [0.6, 1.4], [0, 4.4]),
        depth: 0.6,
        color: 'neon',
      },
    ],
    palms: [{x: 12, z: -4, repeat: 'x', part: 'palm', height: 13, size: 8}],
    greeting: [{build: addGreeting}],
  },
});
