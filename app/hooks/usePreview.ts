import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';

import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';

type PreviewSubject = Omit<TownPreviewRequest, 'language'> | {landmarkId: string};

/** Returns the URI of a free preview, or null until there is one. It loads only while the screen has focus. Thumbnails load one at a time. */
export function usePreviewUri(subject: PreviewSubject | null, {isThumbnail = false} = {}): string | null {
  const {previews} = useRuntime();
  const [language] = usePreference('language');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const now = useCurrentMinute();
  const request = subject && {...subject, language};
  const requestKey = JSON.stringify(request);

  const startLoad = useEffectEvent((signal: AbortSignal) => {
    if (request) void (isThumbnail ? previews.enqueuePreview(request, signal) : previews.loadPreview(request));
  });

  // `now` changes once a minute, which retries a failed load.
  useEffect(() => {
    const controller = new AbortController();
    if (isOnline && isFocused) startLoad(controller.signal);
    return () => controller.abort();
  }, [isFocused, isOnline, now, requestKey]);

  return useStore(previews, () => request && previews.findPreviewUri(request));
}
