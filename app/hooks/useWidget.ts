import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import {watchWidgetInputs} from '@veduta/app/widgets/watchWidgets';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';
import {loadWidgetTimeline} from '@veduta/app/widgets/widgetTimeline';

export function useWidgetCity(): City | null {
  const [widgetCityId] = usePreference('widgetCityId');
  return useStore(useRuntime().cities, state => getWidgetCity(state, widgetCityId));
}

/** What the widgets show now. Null until their picture has loaded. */
export function useWidgetContent(): WidgetContent | null {
  const runtime = useRuntime();
  const [content, setContent] = useState<WidgetContent | null>(null);

  useEffect(() => {
    const reloadContent = createSerialTask(() => loadWidgetTimeline(runtime).then(([entry]) => setContent(entry.content)));
    return watchWidgetInputs(runtime, reloadContent);
  }, [runtime]);

  return content;
}
