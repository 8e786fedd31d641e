import {z} from 'zod';

import type {Brief} from '@veduta/domain/brief';
import {getTownCrops} from '@veduta/domain/framing';
import {type Layout, layoutSchema} from '@veduta/painter/models/scene/layout';

const versionedSchema = z.looseObject({version: z.literal([1, 2])});

/** Version 1 stored the geometry alone. Its other choices followed from `brief` when it was drawn. */
function getVersion2Fields(brief: Brief): Partial<Layout> {
  return {version: 2, view: 'town', crops: getTownCrops(brief.style)};
}

/** Parses a layout of any released version into the current one. `brief` is the one that it was composed from. */
export function parseStoredLayout(storedLayout: unknown, brief: Brief): Layout {
  const layout = versionedSchema.parse(storedLayout);
  return layoutSchema.parse(layout.version === 1 ? {...layout, ...getVersion2Fields(brief)} : layout);
}
