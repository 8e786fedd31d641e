import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';

import {Screen, ScreenFooter, ScreenHeader} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {ProgressSteps, type ProgressStep} from '@veduta/app/components/jobs/ProgressSteps';
import {RisingTown} from '@veduta/app/components/jobs/RisingTown';
import {BodyText, LargeTitleText} from '@veduta/app/components/text';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatJobTitle, formatSceneCount, formatStyleAndQuality} from '@veduta/app/scenes/messages';
import type {SavedScene, SceneJob} from '@veduta/app/scenes/schemas';
import {GRADIENTS, GUTTER} from '@veduta/app/theme';

const SKY_LOCATIONS = [0, 0.26, 0.5, 1] as const;
/** Reserved, so that nothing moves when the footer's content goes. */
const FOOTER_HEIGHT = 104;

interface ProgressViewProps {
  subject: SceneJob | SavedScene;
  activeStep: ProgressStep;
  /** The footer's content. */
  children: ReactNode;
}

export function ProgressView({subject, activeStep, children}: ProgressViewProps): ReactElement {
  const intl = useIntl();
  const {formatPhrase} = useWeatherFormat();
  const detailLines = subject.frameCount === null ? [formatStyleAndQuality(intl, subject), formatPhrase(subject.weather.phrase)] : [formatSceneCount(intl, subject.frameCount)];
  return (
    <Screen overlay="white" background="brand">
      <LinearGradient colors={GRADIENTS.progressSky} locations={SKY_LOCATIONS} style={StyleSheet.absoluteFill} />
      <ScreenHeader exit="minimize" overlay="white">
        <BalanceChip overlay="white" />
      </ScreenHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8}}>
        <RisingTown />
        <Box gap={6}>
          <LargeTitleText role="heading" color="onBrand" align="center">
            {formatJobTitle(intl, subject)}
          </LargeTitleText>
          <BodyText color="onBrand" align="center">
            {detailLines.join('\n')}
          </BodyText>
        </Box>
        <Box paddingX={GUTTER} paddingTop={8} style={{flexGrow: 1}}>
          <ProgressSteps activeStep={activeStep} />
        </Box>
      </ScrollView>
      <ScreenFooter>
        <Box minHeight={FOOTER_HEIGHT} justify="flex-end" gap={12}>
          {children}
        </Box>
      </ScreenFooter>
    </Screen>
  );
}
