import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {ChipChoice, Screen, ScreenHeader} from '@veduta/app/components/content';
import {Box, Icon, Separator} from '@veduta/app/components/core';
import {RangePicker} from '@veduta/app/components/recap/RangePicker';
import {RecapFooter} from '@veduta/app/components/recap/RecapFooter';
import {RecapSceneList} from '@veduta/app/components/recap/RecapSceneList';
import {CardFan} from '@veduta/app/components/scenes/CardFan';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useSavedScenes} from '@veduta/app/hooks/useScenes';
import {useToday} from '@veduta/app/hooks/useToday';
import type {RootScreenProps} from '@veduta/app/routes';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {matchesFilter} from '@veduta/app/scenes/rules/gallery';
import {getDefaultSelection, getPresetSelection, listRecapScenes, RECAP_PRESETS, type RecapPreset} from '@veduta/app/scenes/rules/recap';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER} from '@veduta/app/theme';
import type {DateRange} from '@veduta/app/utils/calendar';

const PREVIEW_CARD_COUNT = 5;

const PRESET_NAMES = {
  ...defineMessages({
    lastSevenDays: {defaultMessage: 'Last 7 days', description: 'A date range for a recap'},
    thisMonth: {defaultMessage: 'This month', description: 'A date range for a recap'},
    thisYear: {defaultMessage: 'This year', description: 'A date range for a recap'},
  }),
  onThisDay: SCENE_MESSAGES.onThisDay,
};

function RecapPreview({scenes}: {scenes: SavedScene[]}): ReactElement {
  const pictures = scenes.slice(-PREVIEW_CARD_COUNT).map(scene => <SceneImage key={scene.id} scene={scene} fileName="preview" />);
  const blankPicture = (
    <Box key="blank" flex={1} align="center" justify="center">
      <Icon name="film-outline" color="mutedMark" size={32} />
    </Box>
  );
  return (
    <Box background="page" paddingX={GUTTER} paddingY={12}>
      <CardFan pictures={pictures.length > 0 ? pictures : [blankPicture]} cardWidthFraction={0.27} spacingFraction={0.19} />
    </Box>
  );
}

export function RecapScreen({route}: RootScreenProps<'Recap'>): ReactElement {
  const intl = useIntl();
  const today = useToday();
  const allScenes = useSavedScenes();
  const {placeId} = route.params;
  const placeScenes = useMemo(() => allScenes.filter(scene => matchesFilter(scene, {placeId})), [allScenes, placeId]);
  const images = useMemo(() => placeScenes.filter(scene => scene.kind === 'image' && !scene.isLocalOnly), [placeScenes]);
  const [selection, setSelection] = useState(() => route.params.selection ?? getDefaultSelection(images, today));
  const selectedScenes = useMemo(() => listRecapScenes(images, selection), [images, selection]);
  const localOnlyCount = useMemo(() => listRecapScenes(placeScenes, selection).filter(scene => scene.isLocalOnly).length, [placeScenes, selection]);
  const selectPreset = useCallback((preset: RecapPreset) => setSelection(getPresetSelection(preset, images, today)), [images, today]);
  const selectRange = useCallback(({from, to}: DateRange) => setSelection({from, to, preset: null}), []);

  const cityName = images.find(scene => scene.place.id === placeId)?.place.name;
  const presetsLabel = intl.formatMessage({defaultMessage: 'Quick ranges', description: 'Screen reader label of a recap’s ready-made date ranges'});
  const presetOptions = RECAP_PRESETS.map(preset => ({value: preset, label: intl.formatMessage(PRESET_NAMES[preset])}));
  return (
    <Screen background="surface">
      <ScreenHeader exit="back" title={[intl.formatMessage(SCENE_MESSAGES.recap), cityName].filter(Boolean).join(' · ')} />
      <ScrollView>
        <RecapPreview scenes={selectedScenes} />
        {!selection.sceneIds && (
          <Box paddingTop={8} paddingBottom={6}>
            <ChipChoice label={presetsLabel} options={presetOptions} selectedValue={selection.preset} onSelect={selectPreset} />
          </Box>
        )}
        {selection.sceneIds || selection.preset === 'onThisDay' ? (
          <RecapSceneList scenes={selectedScenes} />
        ) : (
          <RangePicker scenes={images} range={selection} isPreset={selection.preset !== null} onChange={selectRange} />
        )}
      </ScrollView>
      <Separator />
      <RecapFooter scenes={selectedScenes} localOnlyCount={localOnlyCount} recapForm={{placeId, selection}} />
    </Screen>
  );
}
