import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {GALLERY_SAMPLES} from '@veduta/app/assets/samples';
import {Button, ScrollContent, StatusMessage} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CardFan} from '@veduta/app/components/scenes/CardFan';
import {CaptionText} from '@veduta/app/components/text';

export function EmptyGallery(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const openCreate = useCallback(() => navigation.navigate('Tabs', {screen: 'Create'}), [navigation]);
  const pictures = GALLERY_SAMPLES.map((sample, index) => <Image key={index} source={sample} accessibilityLabel="" style={StyleSheet.absoluteFill} />);
  const illustration = (
    <Box width="100%" gap={16}>
      <CardFan pictures={pictures} cardWidthFraction={0.45} spacingFraction={0.27} />
      <CaptionText color="textSecondary" align="center">
        {intl.formatMessage({defaultMessage: 'Sample scenes', description: 'Caption of the example pictures in the empty Gallery'})}
      </CaptionText>
    </Box>
  );
  return (
    <ScrollContent>
      <StatusMessage
        illustration={illustration}
        title={intl.formatMessage({defaultMessage: 'No scenes yet', description: 'Title of the empty Gallery'})}
        message={intl.formatMessage({defaultMessage: 'Every scene you make is kept here, and comes back on the same day next year.', description: 'Message of the empty Gallery'})}>
        <Button
          label={intl.formatMessage({defaultMessage: 'Create your first scene', description: 'Button in the empty Gallery'})}
          icon="color-wand-outline"
          onPress={openCreate}
        />
      </StatusMessage>
    </ScrollContent>
  );
}
