import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {View} from 'react-native';

import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {StoryCard} from '@veduta/app/components/scenes/detail/StoryCard';
import {useSceneExport} from '@veduta/app/hooks/useSceneExport';
import {useServices} from '@veduta/app/hooks/useServices';
import {useToast} from '@veduta/app/hooks/useToast';
import {createStoryCardFile} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface ShareStoryActionProps {
  scene: SavedScene;
}

/** A press mounts a `StoryCard`. Once that has loaded, it is captured, shared and unmounted. */
export function ShareStoryAction({scene}: ShareStoryActionProps): ReactElement {
  const intl = useIntl();
  const {mediaExporter} = useServices();
  const {showError} = useToast();
  const cardRef = useRef<View>(null);
  const [cardImageUri, setCardImageUri] = useState<string | null>(null);
  const {startExport: mountCard, isExporting: isLoadingImage} = useSceneExport(scene, originalUri => setCardImageUri(originalUri));

  const abortSharing = useCallback(
    (error: unknown) => {
      setCardImageUri(null);
      showError(error);
    },
    [showError],
  );
  const {mutate: shareCard} = useMutation({
    async mutationFn() {
      const cardUri = await mediaExporter.captureView(cardRef, createStoryCardFile);
      await mediaExporter.shareFile(cardUri, 'image/jpeg');
    },
    onSuccess: () => setCardImageUri(null),
    onError: abortSharing,
  });

  const label = intl.formatMessage({defaultMessage: 'Share Story card', description: 'Action that shares a scene with its caption, sized for social media stories'});
  return (
    <>
      <SceneAction label={label} icon="share-outline" variant="primary" isBusy={isLoadingImage || cardImageUri !== null} onPress={mountCard} />
      {cardImageUri !== null && <StoryCard ref={cardRef} scene={scene} imageUri={cardImageUri} onLoad={shareCard} onError={abortSharing} />}
    </>
  );
}
