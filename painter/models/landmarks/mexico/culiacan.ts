import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const laLomita = createBuilding({
  isSacred: true,
  hill: {height: 8, cover: 'grass', summitRadius: 14},
  palette: {wall: 0xfaf6ec, roof: 0xe0dcd0, glass: 0x5888c0, material: 'concrete'},
  volumes: {
    terrace: [{size: 22, sides: 8, height: 1.4, taper: 0.9, facade: 'steps'}],
    vaults: [{y: 1.4, outline: listPoints([5.6, 0], [4.6, 5.4], [2.6, 9.6], [0, 11.4]), isSmooth: true, depth: 18}],
    crossVault: [{y: 1.4, yaw: 90, outline: listPoints([5.6, 0], [4.6, 5.4], [2.6, 9.6], [0, 11.4]), isSmooth: true, depth: 18}],
    stainedGlass: [{y: 1.8, z: 9, repeat: 4, outline: listPoints([4.4, 0], [3.6, 4.6], [2, 8.2], [0, 9.6]), isSmooth: true, depth: 0.3, facade: 'curtainWall', color: 'glass'}],
    lantern: [{y: 11, size: 5, sides: 8, height: 3, facade: 'arches', roof: {type: 'pointedDome', height: 4}, finial: 'cross'}],
  },
});
