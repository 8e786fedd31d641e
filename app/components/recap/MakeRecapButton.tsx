import {format} from 'date-fns/format';
import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {JobLinkButton} from '@veduta/app/components/jobs/JobLinkButton';
import {SpendButton} from '@veduta/app/components/jobs/SpendButton';
import {formatRecapCaption, formatRecapTitle} from '@veduta/app/components/recap/recapText';
import {SceneLinkButton} from '@veduta/app/components/scenes/SceneLinkButton';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import type {JobOrder} from '@veduta/app/hooks/useSubmitJob';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {isSameRecap, limitRecapScenes, type RecapForm} from '@veduta/app/scenes/rules/recap';
import {isJobOpen, type SavedScene} from '@veduta/app/scenes/schemas';
import {summarizeRecap} from '@veduta/domain/scene';

interface MakeRecapButtonProps {
  /** Every scene in the range, oldest first. There are enough for a recap. */
  scenes: SavedScene[];
  recapForm: RecapForm;
}

/** Links to the recap instead, if the same one is being made or is done. */
export function MakeRecapButton({scenes, recapForm}: MakeRecapButtonProps): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const utcOffset = format(useCurrentMinute(), 'xxx');
  const frameScenes = useMemo(() => limitRecapScenes(scenes), [scenes]);
  const frames = useMemo(() => frameScenes.map(scene => ({sceneId: scene.id, caption: formatRecapCaption(formatter, scene)})), [formatter, frameScenes]);
  const title = formatRecapTitle(intl, formatter, frameScenes, recapForm.selection.preset);
  const content = {recap: {title, ...summarizeRecap(frameScenes)}, frameCount: frames.length};
  const sameJob = useSceneJobs().find(job => isJobOpen(job) && isSameRecap(job, content));
  const sameRecap = useSavedScenes().find(scene => isSameRecap(scene, content));

  if (sameRecap) {
    const label = intl.formatMessage({defaultMessage: 'Watch this recap', description: 'Replaces Make recap when the same recap has been made'});
    return <SceneLinkButton sceneId={sameRecap.id} label={label} icon="play-outline" />;
  }
  if (sameJob) {
    return <JobLinkButton job={sameJob} />;
  }
  const order: JobOrder = {request: {kind: 'recap', title, frames, utcOffset}, summary: {...frameScenes[frameScenes.length - 1], recap: content.recap, recapForm}};
  const offlineLabel = intl.formatMessage({defaultMessage: 'Connect to make a recap', description: 'The disabled recap button while offline'});
  return <SpendButton order={order} label={intl.formatMessage(SCENE_MESSAGES.makeRecap)} offlineLabel={offlineLabel} icon="film-outline" />;
}
