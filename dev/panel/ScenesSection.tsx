import {useMutation, useQuery} from '@tanstack/react-query';
import {useCallback, type ReactElement} from 'react';
import {z} from 'zod';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {toDeviceDate} from '@veduta/app/utils/calendar';
import {painterSwitchSchema, type PainterMode} from '@veduta/dev/painterMode';
import {PanelActions, PanelButton, PanelChoice, PanelSection} from '@veduta/dev/panel/controls';

const PAINTER_MODE_LABELS: Record<PainterMode, string> = {real: 'Real', quick: 'Quick', fail: 'Fails', hang: 'Never finishes'};
const PAINTER_REQUEST = {path: '/dev/painter', schema: painterSwitchSchema};

async function fillGallery({api, preferences, scenes, services}: Runtime): Promise<void> {
  const body = {today: toDeviceDate(services.clock.now()), language: preferences.getState().language};
  await api.sendRequest({method: 'POST', path: '/dev/gallery', body, schema: z.unknown()});
  await scenes.syncScenes();
}

export function ScenesSection(): ReactElement {
  const runtime = useRuntime();
  const painterSwitch = useQuery({queryKey: ['devPainter'], queryFn: () => runtime.api.sendRequest(PAINTER_REQUEST)});
  const {mutate: setPainterMode} = useMutation({
    mutationFn: (mode: PainterMode) => runtime.api.sendRequest({...PAINTER_REQUEST, method: 'PUT', body: {mode}}),
    onSettled: () => painterSwitch.refetch(),
  });
  const handleFillGallery = useCallback(() => fillGallery(runtime), [runtime]);
  return (
    <PanelSection title="Scenes" icon="color-wand-outline">
      <PanelChoice label="Painter" options={PAINTER_MODE_LABELS} value={painterSwitch.data?.mode} onChange={setPainterMode} />
      <PanelActions>
        <PanelButton label="Fill Gallery with earlier years" onPress={handleFillGallery} />
      </PanelActions>
    </PanelSection>
  );
}
