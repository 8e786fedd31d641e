import {type ReactElement, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';

import {formatPlaceName} from '@veduta/app/cities/placeNames';
import {Box} from '@veduta/app/components/core';
import {SelectableScene} from '@veduta/app/components/gallery/SelectableScene';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {CapitalsText, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import {useToday} from '@veduta/app/hooks/useToday';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {getYearsAgo, listOnThisDay} from '@veduta/app/scenes/rules/gallery';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, SECTION_GAP} from '@veduta/app/theme';
import {getYear} from '@veduta/app/utils/calendar';

const CARD_WIDTH = 156;
const VISIBLE_CARD_COUNT = 3;
const CARD_ASPECT_RATIO = 156 / 112;
/** Near the thumbnail's top, where the landmarks rise. */
const CARD_VERTICAL_POSITION = 0.2;

function OnThisDayCard({scene}: {scene: SavedScene}): ReactElement {
  const intl = useIntl();
  const yearsAgo = getYearsAgo(scene, useToday());
  const {formatTemperature} = useFormatter();
  const age = intl.formatMessage({defaultMessage: '{yearsAgo, plural, one {# year ago} other {# years ago}}', description: 'The age of a scene in "On this day"'}, {yearsAgo});
  const picture = <SceneImage scene={scene} fileName="thumbnail" verticalPosition={CARD_VERTICAL_POSITION} />;
  return (
    <Box width={CARD_WIDTH}>
      <SelectableScene scene={scene} label={`${age}. ${useSceneLabel(scene)}`} aspectRatio={CARD_ASPECT_RATIO} picture={picture}>
        <SmallText color="textSecondary" style={{paddingTop: 3}}>
          <SmallText weight="black">{getYear(scene.createdAt)}</SmallText>
          {` · ${formatPlaceName(intl, scene.place)}, ${formatTemperature(scene.weather.temp)}`}
        </SmallText>
      </SelectableScene>
    </Box>
  );
}

const renderCard = ({item}: {item: SavedScene}) => <OnThisDayCard scene={item} />;

interface OnThisDayProps {
  scenes: SavedScene[];
}

/** Renders nothing when no scene has today's date in an earlier year. */
export function OnThisDay({scenes}: OnThisDayProps): ReactElement | null {
  const intl = useIntl();
  const today = useToday();
  const {formatDate} = useFormatter();
  const matchingScenes = useMemo(() => listOnThisDay(scenes, today), [scenes, today]);
  if (matchingScenes.length === 0) {
    return null;
  }
  return (
    <Box paddingBottom={SECTION_GAP}>
      <CapitalsText role="heading" color="textSecondary" style={{paddingHorizontal: GUTTER}}>
        {`${intl.formatMessage(SCENE_MESSAGES.onThisDay)} · ${formatDate(today, 'dayMonth')}`}
      </CapitalsText>
      <FlatList
        horizontal
        data={matchingScenes}
        renderItem={renderCard}
        initialNumToRender={VISIBLE_CARD_COUNT}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{alignItems: 'flex-start', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 9}}
      />
      <Box height={SECTION_GAP} background="page" />
    </Box>
  );
}
