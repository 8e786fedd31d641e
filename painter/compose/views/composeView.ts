import type {View} from '@veduta/domain/sceneOptions';
import {composeAerial} from '@veduta/painter/compose/views/aerial/composeAerial';
import {composeCloseUp} from '@veduta/painter/compose/views/closeUp/composeCloseUp';
import {composeGlobe} from '@veduta/painter/compose/views/globe/composeGlobe';
import type {ViewInput} from '@veduta/painter/compose/views/shot';
import {composeSkyline} from '@veduta/painter/compose/views/skyline/composeSkyline';
import {composeStreet} from '@veduta/painter/compose/views/street/composeStreet';
import type {StagedView} from '@veduta/painter/compose/views/world/finishWorld';

const VIEW_COMPOSERS: Record<Exclude<View, 'town'>, (input: ViewInput) => StagedView> = {
  street: composeStreet,
  skyline: composeSkyline,
  closeUp: composeCloseUp,
  globe: composeGlobe,
  aerial: composeAerial,
};

/** Composes a view that has its own camera, with as much of a town as that camera sees. */
export function composeView(input: ViewInput): StagedView {
  const {view} = input.brief;
  if (view === 'town') throw new Error('composeView needs a brief whose view is not "town".');
  return VIEW_COMPOSERS[view](input);
}
