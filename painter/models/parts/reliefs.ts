import {type Builder, listPoints, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';

/** A sunken panel on a wall, with a crowd carved in relief. It stands on its pose. */
export function addRelief(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  builder.addAtPose(options, () => {
    builder.addFeature(() => builder.addPanel(shadeSurface(surface, 0.8), {width, height}));
    builder.addFeature(() =>
      builder.repeatAlong({length: width * 0.92, spacing: Math.max(0.5, height * 0.3)}, () => {
        const figureHeight = height * builder.random.nextBetween(0.7, 0.92);
        const lean = figureHeight * builder.random.nextBetween(-0.14, 0.14);
        const body = listPoints([0, 0, 0.04], [-lean * 0.4, figureHeight * 0.4, 0.04], [lean * 0.7, figureHeight * 0.7, 0.06], [lean, figureHeight * 0.82, 0.06]);
        builder.addTube(surface, {path: body, radii: [0.13, 0.09, 0.14, 0.04].map(radius => radius * figureHeight)});
        builder.addSphere(surface, {radius: figureHeight * 0.1, x: lean, y: figureHeight * 0.9, z: 0.1});
      }),
    );
  });
}
