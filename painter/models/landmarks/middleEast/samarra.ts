import {createBuilding} from '@veduta/painter/models/archetypes';

const RAMP = {turnCount: 5, pointsPerTurn: 48, baseRadius: 9, topRadius: 2.2, height: 27};

function listRampPoints(): [number, number, number][] {
  const segmentCount = RAMP.turnCount * RAMP.pointsPerTurn;
  return Array.from({length: segmentCount + 1}, (_, index) => {
    const fraction = index / segmentCount;
    const angle = fraction * RAMP.turnCount * 2 * Math.PI;
    const radius = RAMP.baseRadius + (RAMP.topRadius - RAMP.baseRadius) * fraction;
    return [radius * Math.sin(angle), RAMP.height * fraction, radius * Math.cos(angle)];
  });
}

export const malwiyaMinaret = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb884, arch: 'pointed', material: 'concrete'},
  volumes: {
    core: [
      {size: 22, height: 2.6, facade: 'blindArches'},
      {size: 17.6, plan: 'round', height: 28, taper: 0.25, color: 0xc8a070},
      {height: 5, facade: 'belfry', bays: 8},
    ],
    ramp: [{y: 2.6, path: listRampPoints(), thickness: 2.6}],
  },
});
