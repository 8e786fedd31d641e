import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {Box, Icon, type IconName, Row} from '@veduta/app/components/core';
import {PictureOption} from '@veduta/app/components/create/PictureOption';
import {CaptionText} from '@veduta/app/components/text';
import {TownPreviewThumbnail} from '@veduta/app/components/town/TownPreviewThumbnail';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';
import {QUALITY_NAMES, VIEW_NAMES} from '@veduta/app/scenes/messages';
import {GUTTER, ICON_SIZES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import type {View} from '@veduta/domain/sceneOptions';

const CIRCLE_PROPS = {shape: 'circle', pictureHeight: MIN_TARGET_SIZE, style: {minWidth: 56}} as const;

/** Each shows until the view's preview has loaded. */
const VIEW_ICONS: Record<View, IconName> = {
  town: 'business-outline',
  street: 'walk-outline',
  skyline: 'boat-outline',
  closeUp: 'search-outline',
  globe: 'globe-outline',
  aerial: 'airplane-outline',
};

interface ViewChoiceProps {
  /** Null while the town is unknown. */
  town: Pick<TownPreviewRequest, 'placeId' | 'time'> | null;
  views: View[];
  /** Undefined leaves the view to the rotation. */
  selectedView: View | undefined;
  onSelect: (view: View | undefined) => void;
}

function ProBadge({label}: {label: string}): ReactElement {
  return (
    <Box background="brand" radius="tag" paddingX={4} style={{position: 'absolute', top: -4, right: -10}}>
      <CaptionText color="onBrandAccent" weight="black" maxFontSizeMultiplier={1}>
        {label}
      </CaptionText>
    </Box>
  );
}

export function ViewChoice({town, views, selectedView, onSelect}: ViewChoiceProps): ReactElement {
  const intl = useIntl();
  const proName = intl.formatMessage(QUALITY_NAMES.pro);

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row
        role="radiogroup"
        aria-label={intl.formatMessage({defaultMessage: 'View', description: 'Screen reader label of the choice between town, street, skyline and so on'})}
        gap={8}
        align="flex-start"
        paddingX={GUTTER}
        paddingTop={14}
        paddingBottom={10}>
        <PictureOption
          {...CIRCLE_PROPS}
          value={undefined}
          label={intl.formatMessage({defaultMessage: 'Surprise me', description: 'Option that lets the app choose the view; about 12 characters fit'})}
          isSelected={selectedView === undefined}
          onSelect={onSelect}>
          <Icon name="shuffle-outline" color="accent" />
        </PictureOption>
        {views.map(view => {
          const name = intl.formatMessage(VIEW_NAMES[view]);
          const isPro = view === 'aerial';
          return (
            <PictureOption
              key={view}
              {...CIRCLE_PROPS}
              value={view}
              label={name}
              accessibilityLabel={isPro ? `${name}, ${proName}` : name}
              badge={isPro && <ProBadge label={proName} />}
              isSelected={view === selectedView}
              onSelect={onSelect}>
              <Icon name={VIEW_ICONS[view]} color="mutedMark" size={ICON_SIZES.button} />
              <TownPreviewThumbnail subject={town && {...town, style: 'miniature', view, quality: isPro ? 'pro' : 'standard'}} />
            </PictureOption>
          );
        })}
      </Row>
    </ScrollView>
  );
}
