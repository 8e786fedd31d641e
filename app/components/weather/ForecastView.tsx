import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {type LayoutChangeEvent, RefreshControl, StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedScrollHandler, useAnimatedStyle, useReducedMotion, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {City} from '@veduta/app/cities/city';
import {Screen} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {SceneBackdrop} from '@veduta/app/components/scenes/SceneBackdrop';
import {TownBackdrop, type TownFrame} from '@veduta/app/components/town/TownBackdrop';
import {CollapsedConditions, CurrentConditions} from '@veduta/app/components/weather/CurrentConditions';
import {ForecastSheet} from '@veduta/app/components/weather/ForecastSheet';
import {PinnedBanners} from '@veduta/app/components/weather/PinnedBanners';
import {ScenePrompt} from '@veduta/app/components/weather/ScenePrompt';
import {SceneTimeChip} from '@veduta/app/components/weather/SceneTimeChip';
import {getSheetTop, getTimeChipOffset, SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useStaleWeatherAnnouncement} from '@veduta/app/components/weather/StaleWeatherBanner';
import {StatusBanners} from '@veduta/app/components/weather/StatusBanners';
import {WEATHER_HEADER_HEIGHT, WeatherHeader} from '@veduta/app/components/weather/WeatherHeader';
import {useLatestScene} from '@veduta/app/hooks/useScenes';
import {useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {RADII} from '@veduta/app/theme';
import {getSkyTheme} from '@veduta/app/theme/skyThemes';
import {playHaptic} from '@veduta/app/utils/haptics';
import {TEXT_OVERLAY_COLORS, type Size} from '@veduta/domain/framing';
import type {Forecast} from '@veduta/domain/weather/forecast';

const PARALLAX_RATE = 0.5;
/** Keeps the header over the part of a scene that the scrim covers. */
const MAX_PARALLAX_OFFSET = 85;
const MIN_FULL_PROMPT_SCREEN_HEIGHT = 600;

interface ForecastViewProps {
  city: City;
  forecast: Forecast;
  weather: CityWeather;
  /** The screen above the tab bar. */
  size: Size;
}

/** The art, with the current conditions over it and the forecast on a sheet that scrolls up to the header. */
export function ForecastView({city, forecast, weather, size}: ForecastViewProps): ReactElement {
  const scene = useLatestScene(city.place.id);
  const skyTheme = getSkyTheme(forecast.phrase);
  const overlay = scene?.inks.weather.color ?? skyTheme.topOverlay;
  useStaleWeatherAnnouncement(weather, forecast.fetchedAt);

  const headerHeight = useSafeAreaInsets().top + WEATHER_HEADER_HEIGHT;
  const sheetTop = getSheetTop(size, scene?.crops);
  const visibleSheetHeight = size.height - sheetTop;
  const expandedOffset = sheetTop - headerHeight;

  const [townFrame, setTownFrame] = useState<TownFrame>({top: 0, height: 0});
  const handleTownLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => setTownFrame({top: headerHeight + layout.y, height: layout.height}), [headerHeight]);

  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<Animated.ScrollView>(null);
  useScrollToTop(scrollRef);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const headerRuleStyle = useScrollFade(scrollOffset, {hiddenAt: expandedOffset, visibleAt: expandedOffset + RADII.sheet});
  const parallaxStyle = useAnimatedStyle(() => ({transform: [{translateY: isMotionReduced ? 0 : -clamp(scrollOffset.get() * PARALLAX_RATE, 0, MAX_PARALLAX_OFFSET)}]}));
  const expandSheet = useCallback(() => scrollRef.current?.scrollTo({y: expandedOffset, animated: !isMotionReduced}), [expandedOffset, isMotionReduced, scrollRef]);

  // The spinner follows the gesture alone, not the automatic refreshes.
  const {refresh} = weather;
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const handlePull = useCallback(() => {
    playHaptic('impact');
    setIsPullRefreshing(true);
    void refresh().then(() => setIsPullRefreshing(false));
  }, [refresh]);

  return (
    <Screen overlay={overlay} overflow="hidden">
      <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
        {scene ? <SceneBackdrop scene={scene} /> : <TownBackdrop phrase={forecast.phrase} size={{width: size.width, height: sheetTop + RADII.sheet}} townFrame={townFrame} />}
      </Animated.View>
      <WeatherHeader city={city} overlay={overlay}>
        <CollapsedConditions forecast={forecast} overlay={overlay} scrollOffset={scrollOffset} />
      </WeatherHeader>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        refreshControl={<RefreshControl refreshing={isPullRefreshing} onRefresh={handlePull} tintColor={TEXT_OVERLAY_COLORS[overlay].text} />}>
        <Box minHeight={expandedOffset} gap={8}>
          <CurrentConditions forecast={forecast} overlay={overlay} scrollOffset={scrollOffset} />
          <Box flex={1} onLayout={handleTownLayout} />
          {scene ? (
            <Box paddingBottom={getTimeChipOffset(size, sheetTop, scene.crops.name)}>
              <SceneTimeChip scene={scene} />
            </Box>
          ) : (
            <ScenePrompt cityName={city.place.name} overlay={skyTheme.bottomOverlay} isCompact={size.height < MIN_FULL_PROMPT_SCREEN_HEIGHT} scrollOffset={scrollOffset} />
          )}
        </Box>
        <ForecastSheet
          city={city}
          forecast={forecast}
          weather={weather}
          scrollOffset={scrollOffset}
          expandedOffset={expandedOffset}
          minHeight={size.height - headerHeight}
          onExpand={expandSheet}
        />
      </Animated.ScrollView>
      <Animated.View style={[{position: 'absolute', top: headerHeight, left: 0, right: 0}, headerRuleStyle]}>
        <Separator />
      </Animated.View>
      {size.height > 0 && visibleSheetHeight < SHEET_ROW_HEIGHT && (
        <PinnedBanners scrollOffset={scrollOffset} visibleSheetHeight={visibleSheetHeight}>
          <StatusBanners cityId={city.id} forecast={forecast} weather={weather} />
        </PinnedBanners>
      )}
    </Screen>
  );
}
