import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CircleButton} from '@veduta/app/components/content/CircleButton';
import {Row} from '@veduta/app/components/core';
import {HeadingText} from '@veduta/app/components/text';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER, MAX_FONT_SCALES} from '@veduta/app/theme';

const PADDING = 6;

/** The title and the close button of a page sheet. It includes the space under the status bar. */
export function SheetHeader({title}: {title: string}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeSheet = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Row background="surface" paddingTop={insets.top + PADDING} paddingBottom={PADDING} style={{paddingLeft: GUTTER, paddingRight: PADDING}}>
      <HeadingText role="heading" flex={1} maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {title}
      </HeadingText>
      <CircleButton label={intl.formatMessage(COMMON_MESSAGES.close)} icon="close-outline" onPress={closeSheet} />
    </Row>
  );
}
