import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {ViewStyle} from 'react-native';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import {Row} from '@veduta/app/components/core';
import {CREATE_MESSAGES} from '@veduta/app/components/create/messages';
import {PictureOption} from '@veduta/app/components/create/PictureOption';
import {TownPreviewThumbnail} from '@veduta/app/components/town/TownPreviewThumbnail';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import {getBodyFontScale, GUTTER, MAX_FONT_SCALES, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {type Style, STYLES} from '@veduta/domain/sceneOptions';

const TILE_HEIGHT = 74;
/** A tile is at least as wide as its caption. The larger width wraps the five into rows of three and two. */
const MIN_TILE_WIDTHS = {regular: '17.5%', narrowScreen: MIN_TARGET_SIZE, largeText: '30%'} as const;
const MIN_REGULAR_ROW_WIDTH = 375;

interface StyleChoiceProps {
  /** Null while the town is unknown. */
  town: Pick<TownPreviewRequest, 'placeId' | 'time'> | null;
  selectedStyle: Style;
  onSelect: (style: Style) => void;
}

function getMinTileWidth(rowWidth: number): ViewStyle['minWidth'] {
  if (getBodyFontScale() > MAX_FONT_SCALES.bar) return MIN_TILE_WIDTHS.largeText;
  return rowWidth < MIN_REGULAR_ROW_WIDTH ? MIN_TILE_WIDTHS.narrowScreen : MIN_TILE_WIDTHS.regular;
}

export function StyleChoice({town, selectedStyle, onSelect}: StyleChoiceProps): ReactElement {
  const intl = useIntl();
  const [{width}, handleLayout] = useLayoutSize();
  const tileStyle = {flexGrow: 1, minWidth: getMinTileWidth(width), maxWidth: '32%'} as const;

  return (
    <Row role="radiogroup" aria-label={intl.formatMessage(CREATE_MESSAGES.style)} wrap gap={8} align="flex-start" paddingX={GUTTER} paddingTop={12} onLayout={handleLayout}>
      {STYLES.map(style => (
        <PictureOption
          key={style}
          value={style}
          label={intl.formatMessage(STYLE_NAMES[style])}
          isSelected={style === selectedStyle}
          onSelect={onSelect}
          shape="tile"
          pictureHeight={TILE_HEIGHT}
          style={tileStyle}>
          <TownPreviewThumbnail subject={town && {...town, style, view: 'town', quality: 'standard'}} sample={STYLE_SAMPLES[style]} />
        </PictureOption>
      ))}
    </Row>
  );
}
