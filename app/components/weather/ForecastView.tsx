import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useRef, useState} from 'react';
import {type LayoutChangeEvent, RefreshControl, StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedScrollHandler, useAnimatedStyle, useReducedMotion, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {City} from '@veduta/app/cities/city';
import {Box} from '@veduta/app/components/core';
import {SceneBackdrop} from '@veduta/app/components/scenes/SceneBackdrop';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {TownBackdrop, type TownFrame} from '@veduta/app/components/town/TownBackdrop';
import {CityDots} from '@veduta/app/components/weather/CityDots';
import {PageSwipeArea, StationaryView} from '@veduta/app/components/weather/CityPager';
import {CollapsedConditions, CurrentConditions} from '@veduta/app/components/weather/CurrentConditions';
import {ForecastSheet, ROUNDED_TOP_STYLE} from '@veduta/app/components/weather/ForecastSheet';
import {PageScreen} from '@veduta/app/components/weather/PageScreen';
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
import {type Size, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import type {Forecast} from '@veduta/domain/weather/forecast';

const PARALLAX_RATE = 0.5;
const MAX_PARALLAX_OFFSET = 172;
/** The lifted art takes its own scrim away from under the header. */
const HEADER_SCRIM = {opacity: 0.3, fade: {hiddenAt: 100, visibleAt: MAX_PARALLAX_OFFSET / PARALLAX_RATE}};
const MIN_FULL_PROMPT_SCREEN_HEIGHT = 600;

export interface ForecastViewProps {
  city: City;
  forecast: Forecast;
  weather: CityWeather;
  /** The screen above the tab bar. */
  size: Size;
  /** False for a neighbor of the selected city. */
  isActive: boolean;
  /** A banner for the top of the sheet. */
  offer: ReactNode;
}

/** The art, with the current conditions over it and the forecast on a sheet that scrolls up to the header. */
export function ForecastView({city, forecast, weather, size, isActive, offer}: ForecastViewProps): ReactElement {
  const scene = useLatestScene(city.place.id);
  const skyTheme = getSkyTheme(forecast.phrase);
  const overlay = scene?.inks.weather.color ?? skyTheme.topOverlay;
  useStaleWeatherAnnouncement(weather, forecast.fetchedAt, isActive);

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
  const headerScrimStyle = useScrollFade(scrollOffset, HEADER_SCRIM.fade);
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
    <PageScreen isActive={isActive} overlay={overlay}>
      <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
        {scene ? <SceneBackdrop scene={scene} /> : <TownBackdrop phrase={forecast.phrase} size={{width: size.width, height: sheetTop + RADII.sheet}} townFrame={townFrame} />}
      </Animated.View>
      <Animated.View style={[{position: 'absolute', width: '100%', height: 2 * headerHeight}, headerScrimStyle]}>
        <Scrim overlay={{color: overlay, scrimOpacity: HEADER_SCRIM.opacity}} holdEnd={0.45} fadeEnd={1} />
      </Animated.View>
      <StationaryView>
        <WeatherHeader city={city} overlay={overlay}>
          <CollapsedConditions forecast={forecast} overlay={overlay} scrollOffset={scrollOffset}>
            <CityDots cityId={city.id} overlay={overlay} />
          </CollapsedConditions>
        </WeatherHeader>
      </StationaryView>
      <Box flex={1} style={ROUNDED_TOP_STYLE}>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          showsVerticalScrollIndicator={false}
          refreshControl={<RefreshControl refreshing={isPullRefreshing} onRefresh={handlePull} tintColor={TEXT_OVERLAY_COLORS[overlay].text} />}>
          <PageSwipeArea>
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
          </PageSwipeArea>
          <ForecastSheet
            city={city}
            forecast={forecast}
            weather={weather}
            scrollOffset={scrollOffset}
            isActive={isActive}
            offer={offer}
            minHeight={size.height - headerHeight}
            onExpand={expandSheet}
          />
        </Animated.ScrollView>
      </Box>
      {size.height > 0 && visibleSheetHeight < SHEET_ROW_HEIGHT && (
        <PinnedBanners scrollOffset={scrollOffset} visibleSheetHeight={visibleSheetHeight}>
          <StatusBanners city={city} forecast={forecast} weather={weather} />
        </PinnedBanners>
      )}
    </PageScreen>
  );
}
