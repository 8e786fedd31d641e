import {useNavigation} from '@react-navigation/native';
import Constants from 'expo-constants';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {TextButton} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {CaptionText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

function LegalLink({screenName}: {screenName: 'Terms' | 'Privacy' | 'Licenses'}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const openScreen = useCallback(() => navigation.navigate(screenName), [navigation, screenName]);
  return <TextButton role="link" size="small" label={intl.formatMessage(SETTINGS_TITLES[screenName])} onPress={openScreen} />;
}

export function SettingsFooter(): ReactElement {
  return (
    <Box paddingX={GUTTER} paddingBottom={GUTTER}>
      <Row wrap justify="center" style={{columnGap: 16}}>
        <LegalLink screenName="Privacy" />
        <LegalLink screenName="Licenses" />
        <LegalLink screenName="Terms" />
      </Row>
      <CaptionText color="textSecondary" align="center">
        Veduta {Constants.expoConfig?.version}
      </CaptionText>
    </Box>
  );
}
