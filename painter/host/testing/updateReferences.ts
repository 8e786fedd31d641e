import {writeOutput} from '@veduta/painter/host/commands/runCommand';
import {createSmallPainter} from '@veduta/painter/host/testing/painters';
import {getReferencePath, paintReference, REFERENCE_BRIEFS, REFERENCE_SCALE} from '@veduta/painter/host/testing/referenceImages';

const painter = await createSmallPainter({scale: REFERENCE_SCALE});
try {
  for (const brief of REFERENCE_BRIEFS) await writeOutput(getReferencePath(brief), await paintReference(painter, brief));
} finally {
  await painter.close();
}
