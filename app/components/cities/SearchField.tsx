import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {TextInput} from 'react-native';

import {CircleButton} from '@veduta/app/components/content';
import {Icon, Row} from '@veduta/app/components/core';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {ICON_SIZES, MAX_FONT_SCALES, MIN_TARGET_SIZE, TEXT_STYLES, useTheme} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {MAX_SEARCH_QUERY_LENGTH} from '@veduta/domain/place';

// A line height would misplace the text of a single-line input on iOS.
const {fontFamily, fontSize} = TEXT_STYLES.body;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  autoFocus: boolean;
}

export function SearchField({text, onChangeText, onFocus, autoFocus}: SearchFieldProps): ReactElement {
  const intl = useIntl();
  const {colors, colorScheme} = useTheme();
  const {isOpen: isFocused, open: markFocused, close: handleBlur} = useDisclosure();
  const handleFocus = useCallback(() => {
    markFocused();
    onFocus();
  }, [markFocused, onFocus]);
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
  const label = intl.formatMessage(WEATHER_MESSAGES.searchForCity);

  return (
    <Row gap={8} radius="control" background={isFocused ? 'surface' : 'page'} style={{paddingLeft: 12, borderWidth: 2, borderColor: isFocused ? colors.accent : colors.page}}>
      <Icon name="search-outline" color="textSecondary" size={ICON_SIZES.button} />
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={{flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, fontFamily, fontSize, color: colors.text}}
      />
      {text !== '' && (
        <CircleButton
          label={intl.formatMessage({defaultMessage: 'Clear search', description: 'Button that empties the search field'})}
          icon="close-circle-outline"
          onPress={clearText}
        />
      )}
    </Row>
  );
}
