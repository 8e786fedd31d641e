import {type ReactElement, useCallback} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {SelectionAction, type SelectionActionProps} from '@veduta/app/components/gallery/selection/SelectionAction';
import {usePhotosAccessOffer} from '@veduta/app/hooks/usePhotosAccessOffer';
import {type SaveResult, useSaveScenes} from '@veduta/app/hooks/useSaveScenes';
import {useToast} from '@veduta/app/hooks/useToast';

interface SaveSelectionActionProps extends SelectionActionProps {
  onDeselect: (sceneIds: string[]) => void;
}

function formatSaveResult(intl: IntlShape, {savedIds, totalCount, outcome}: SaveResult): string {
  const counts = {savedCount: savedIds.length, totalCount, failedCount: totalCount - savedIds.length};
  if (counts.failedCount === 0 || outcome !== 'finished') {
    return intl.formatMessage({defaultMessage: '{savedCount, plural, one {# scene} other {# scenes}} saved to Photos', description: 'Toast after saving selected scenes'}, counts);
  }
  return intl.formatMessage(
    {
      defaultMessage: 'Saved {savedCount} of {totalCount}. {failedCount, plural, one {# couldn’t be saved and stays} other {# couldn’t be saved and stay}} selected.',
      description: 'Toast when some selected scenes could not be saved to Photos',
    },
    counts,
  );
}

/** The scenes that fail stay selected, so that a second press saves only those. */
export function SaveSelectionAction({scenes, onDone, onDeselect}: SaveSelectionActionProps): ReactElement {
  const intl = useIntl();
  const {showToast} = useToast();
  const offerSettings = usePhotosAccessOffer();

  const {saveScenes, progress} = useSaveScenes(result => {
    const {savedIds, totalCount, outcome} = result;
    const hasFailures = outcome === 'finished' && savedIds.length < totalCount;
    if (savedIds.length > 0 || hasFailures) {
      showToast({tone: hasFailures ? 'error' : 'success', message: formatSaveResult(intl, result)});
    }
    if (outcome === 'denied') {
      void offerSettings();
    } else if (hasFailures) {
      onDeselect(savedIds);
    } else if (outcome === 'finished') {
      onDone();
    }
  });
  // Photos orders by the time of saving, so the oldest goes first.
  const saveSelection = useCallback(() => saveScenes([...scenes].reverse()), [saveScenes, scenes]);

  const label = progress
    ? intl.formatMessage({defaultMessage: '{position} of {totalCount}', description: 'Progress of saving selected scenes'}, progress)
    : intl.formatMessage({defaultMessage: 'Save', description: 'Action that saves the selected scenes to Photos'});
  return <SelectionAction label={label} icon="download-outline" isDisabled={scenes.length === 0} isBusy={progress !== null} onPress={saveSelection} />;
}
