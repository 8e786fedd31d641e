import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen, ScreenFooter, ScreenHeader} from '@veduta/app/components/content';
import {ArtPanel, ContentPanel} from '@veduta/app/components/content/panels';
import {Box} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {formatExpectedWait} from '@veduta/app/components/jobs/messages';
import {type ProgressStep, ProgressSteps} from '@veduta/app/components/jobs/ProgressSteps';
import {BodyText, LargeTitleText, SmallText} from '@veduta/app/components/text';
import {UnpaintedTown} from '@veduta/app/components/town/UnpaintedTown';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatJobTitle, formatSceneCount, formatStyleAndQuality} from '@veduta/app/scenes/messages';
import type {SavedScene, SceneJob} from '@veduta/app/scenes/schemas';
import {GUTTER, HEIGHTS, RADII} from '@veduta/app/theme';
import {getSkyTheme} from '@veduta/app/theme/skyThemes';

/** Reserved, so that nothing moves when the footer's content goes. */
const FOOTER_HEIGHT = 104;

interface ProgressViewProps {
  subject: SceneJob | SavedScene;
  activeStep: ProgressStep;
  /** The estimated time in the queue. */
  waitSeconds?: number;
  /** The footer's content. */
  children: ReactNode;
}

export function ProgressView({subject, activeStep, waitSeconds = 0, children}: ProgressViewProps): ReactElement {
  const intl = useIntl();
  const {formatPhrase} = useWeatherFormat();
  const topInset = useSafeAreaInsets().top;
  const {phrase} = subject.weather;
  const overlay = getSkyTheme(phrase).topOverlay;
  const detailLines = subject.frameCount === null ? [formatStyleAndQuality(intl, subject), formatPhrase(phrase)] : [formatSceneCount(intl, subject.frameCount)];
  const waitText = activeStep === 'queued' ? formatExpectedWait(intl, waitSeconds) : null;

  return (
    <Screen overlay={overlay} background="brand">
      <ArtPanel>
        <UnpaintedTown placeId={subject.place.id} phrase={phrase} topInset={topInset + HEIGHTS.header} bottomInset={RADII.sheet + GUTTER} />
        <ScreenHeader exit="minimize" overlay={overlay}>
          <BalanceChip overlay={overlay} />
        </ScreenHeader>
      </ArtPanel>
      <ContentPanel background="brand">
        <Box gap={6} paddingX={GUTTER} paddingTop={20}>
          <LargeTitleText role="heading" color="onBrand" align="center">
            {formatJobTitle(intl, subject)}
          </LargeTitleText>
          <BodyText color="onBrand" align="center">
            {detailLines.join('\n')}
          </BodyText>
        </Box>
        <Box gap={8} paddingX={2 * GUTTER} paddingTop={20}>
          <ProgressSteps activeStep={activeStep} />
          {waitText !== null && (
            <SmallText color="onBrandAccent" weight="bold" align="center">
              {waitText}
            </SmallText>
          )}
        </Box>
      </ContentPanel>
      <ScreenFooter>
        <Box minHeight={FOOTER_HEIGHT} justify="flex-end" gap={12}>
          {children}
        </Box>
      </ScreenFooter>
    </Screen>
  );
}
