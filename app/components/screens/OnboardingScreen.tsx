import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ONBOARDING_SAMPLE} from '@veduta/app/assets/samples';
import {AppIcon, Button, ErrorText, Screen} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {PendingDeletionNotice} from '@veduta/app/components/devices/PendingDeletionNotice';
import {HeadingText, LargeTitleText, SmallText} from '@veduta/app/components/text';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useLocationRequest} from '@veduta/app/hooks/useLocationRequest';
import {useShowCity} from '@veduta/app/hooks/useShowCity';
import type {RootScreenProps} from '@veduta/app/routes';
import {GUTTER, MAX_FONT_SCALES, RADII} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {TEXT_OVERLAY_COLORS, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** Fractions of the picture's height: the part to keep above the sheet, and the most sky that a short screen may crop. */
const PREFERRED_VISIBLE_FRACTION = 0.93;
const MAX_CROPPED_FRACTION = 0.18;
/** Beyond this, the remaining sky is too low for the large headline. */
const COMPACT_CROPPED_FRACTION = 0.12;
const SCRIM_COLORS = [`${TEXT_OVERLAY_COLORS.white.scrim}A6`, `${TEXT_OVERLAY_COLORS.white.scrim}80`, `${TEXT_OVERLAY_COLORS.white.scrim}00`] as const;
const MIN_LARGE_TITLE_WIDTH = 360;

function OnboardingArt(): ReactElement {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const imageHeight = size.width / SCENE_ASPECT_RATIO;
  const croppedHeight = Math.min(Math.max(imageHeight * PREFERRED_VISIBLE_FRACTION - size.height, 0), imageHeight * MAX_CROPPED_FRACTION);
  const isCompact = size.width < MIN_LARGE_TITLE_WIDTH || croppedHeight > imageHeight * COMPACT_CROPPED_FRACTION;
  const Headline = isCompact ? HeadingText : LargeTitleText;

  return (
    <Box onLayout={handleLayout} style={{flexGrow: 1}}>
      <Image
        source={ONBOARDING_SAMPLE}
        accessibilityLabel=""
        style={{position: 'absolute', top: -croppedHeight, width: size.width, height: Math.max(imageHeight, size.height + RADII.sheet)}}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0, 0.6, 1]}
        style={{gap: isCompact ? 4 : 16, paddingHorizontal: GUTTER, paddingTop: insets.top + (isCompact ? 6 : 14), paddingBottom: isCompact ? 64 : 96}}>
        <Row gap={8} justify="center">
          <AppIcon size={28} />
          <HeadingText color="onDarkArt">Veduta</HeadingText>
        </Row>
        <Headline maxFontSizeMultiplier={MAX_FONT_SCALES.compact} role="heading" color="onDarkArt" align="center">
          {intl.formatMessage(
            {defaultMessage: 'Your city’s weather,{lineBreak}as a small work of art', description: 'Headline of the first screen; about 22 characters fit on each line'},
            {lineBreak: '\n'},
          )}
        </Headline>
      </LinearGradient>
    </Box>
  );
}

export function OnboardingScreen({navigation}: RootScreenProps<'Onboarding'>): ReactElement {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const openSearch = useCallback(() => navigation.navigate('Cities'), [navigation]);
  const {requestLocation, isLocating, hasFailed, errorMessage} = useLocationRequest(useShowCity(), openSearch);

  return (
    <Screen overlay="white" background="brand">
      <ScrollView bounces={false} contentContainerStyle={{flexGrow: 1, overflow: 'hidden'}}>
        <OnboardingArt />
        <Box
          background="surface"
          paddingX={GUTTER}
          paddingTop={16}
          paddingBottom={Math.max(insets.bottom, 4)}
          style={{borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet}}>
          <PendingDeletionNotice radius="control" style={{marginBottom: GUTTER}} />
          <Box gap={4} paddingBottom={12}>
            <HeadingText role="heading" align="center">
              {intl.formatMessage({defaultMessage: 'Start where you are', description: 'Heading above the explanation of the location permission'})}
            </HeadingText>
            {errorMessage === null ? (
              <SmallText color="textSecondary" align="center">
                {intl.formatMessage({
                  defaultMessage: 'Your location is used only for weather and your city’s scene, rounded to about 1 km. No account needed.',
                  description: 'Explains the location permission before the system asks',
                })}
              </SmallText>
            ) : (
              <ErrorText align="center">{errorMessage}</ErrorText>
            )}
          </Box>
          {/* App Review rejects any way around the system's prompt, so the search is offered only after it. */}
          {hasFailed ? (
            <>
              <Button label={intl.formatMessage(WEATHER_MESSAGES.useMyLocation)} icon="navigate-outline" isBusy={isLocating} onPress={requestLocation} />
              <Button label={intl.formatMessage(WEATHER_MESSAGES.searchForCity)} variant="plain" onPress={openSearch} />
            </>
          ) : (
            <Button
              label={intl.formatMessage({defaultMessage: 'Continue', description: 'Button that leads to the system’s location prompt'})}
              isBusy={isLocating}
              onPress={requestLocation}
            />
          )}
        </Box>
      </ScrollView>
    </Screen>
  );
}
