import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {Box} from '@veduta/app/components/core';
import {CardCrop} from '@veduta/app/components/scenes/CardCrop';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {CaptionText, TitleText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER} from '@veduta/app/theme';

const CARD_WIDTH = 108;

function DayCard({scene}: {scene: SavedScene}): ReactElement {
  const day = useFormatter().formatDate(scene.createdAt, 'shortDayMonth');
  return (
    <Box accessible role="img" aria-label={`${day}. ${useSceneLabel(scene)}`} gap={4}>
      <CardCrop width={CARD_WIDTH} nameRegion={scene.crops.name}>
        <SceneImage scene={scene} fileName="preview" />
      </CardCrop>
      <CaptionText color="textSecondary">{day}</CaptionText>
    </Box>
  );
}

/** The recent scenes of one city. */
export function SceneWeek({cityName, scenes}: {cityName: string; scenes: SavedScene[]}): ReactElement {
  const intl = useIntl();
  return (
    <Box gap={10} paddingY={8}>
      <Box paddingX={GUTTER}>
        <TitleText role="heading">
          {intl.formatMessage({defaultMessage: 'Your week in {city}', description: 'Heading of the latest scenes on Credits'}, {city: cityName})}
        </TitleText>
      </Box>
      <ScrollView horizontal focusable showsHorizontalScrollIndicator={false} contentContainerStyle={{gap: 4, paddingHorizontal: GUTTER}}>
        {scenes.map(scene => (
          <DayCard key={scene.id} scene={scene} />
        ))}
      </ScrollView>
    </Box>
  );
}
