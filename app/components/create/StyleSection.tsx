import {Image} from 'expo-image';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {StyleSamples} from '@veduta/app/assets/samples';
import {Section} from '@veduta/app/components/content';
import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import {ICON_SIZES, MAX_FONT_SCALES, RADII, useTheme} from '@veduta/app/theme';
import {STYLES, type Style} from '@veduta/domain/sceneOptions';

const STYLE_ROWS = [STYLES.slice(0, 2), STYLES.slice(2)];
const SELECTION_RING_OFFSET = 4;

interface StyleTileProps {
  sceneStyle: Style;
  sample: number;
  isSelected: boolean;
  onSelect: (style: Style) => void;
}

function StyleTile({sceneStyle, sample, isSelected, onSelect}: StyleTileProps): ReactElement {
  const {colors} = useTheme();
  const name = useIntl().formatMessage(STYLE_NAMES[sceneStyle]);
  const selectStyle = useCallback(() => onSelect(sceneStyle), [onSelect, sceneStyle]);
  const ringStyle = {position: 'absolute', inset: -SELECTION_RING_OFFSET, borderRadius: RADII.control + SELECTION_RING_OFFSET, borderWidth: 2, borderColor: colors.accent} as const;
  return (
    <Touchable label={name} role="radio" aria-checked={isSelected} onPress={selectStyle} style={{flex: 1, gap: 5}}>
      <Box background="tint" radius="control">
        <Image source={sample} accessibilityLabel="" style={{width: '100%', aspectRatio: 1, borderRadius: RADII.control}} />
        {isSelected && (
          <Box align="flex-end" padding={8} style={ringStyle}>
            <Box width={28} height={28} align="center" justify="center" radius="full" background="accent" style={{borderWidth: 2, borderColor: colors.surface}}>
              <Icon name="checkmark" color="onAccent" size={ICON_SIZES.chip} />
            </Box>
          </Box>
        )}
      </Box>
      <SmallText weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact} align="center" color={isSelected ? 'accent' : 'text'}>
        {name}
      </SmallText>
    </Touchable>
  );
}

interface StyleSectionProps {
  samples: StyleSamples;
  selectedStyle: Style;
  onSelect: (style: Style) => void;
}

export function StyleSection({samples, selectedStyle, onSelect}: StyleSectionProps): ReactElement {
  const intl = useIntl();
  const title = intl.formatMessage({defaultMessage: 'Style', description: 'Heading of the grid of art styles'});
  const note = intl.formatMessage({defaultMessage: 'Samples. Yours will be unique.', description: 'Note beside the pictures that show each art style'});
  return (
    <Section title={title} note={note} style={{flexGrow: 1}}>
      <Box role="radiogroup" aria-label={title} gap={8} paddingTop={2}>
        {STYLE_ROWS.map(styles => (
          <Row key={styles[0]} gap={8} align="flex-start">
            {styles.map(style => (
              <StyleTile key={style} sceneStyle={style} sample={samples[style]} isSelected={style === selectedStyle} onSelect={onSelect} />
            ))}
          </Row>
        ))}
      </Box>
    </Section>
  );
}
