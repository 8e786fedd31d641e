import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useRef, useState} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedScrollHandler, useAnimatedStyle, useReducedMotion, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {City} from '@veduta/app/cities/city';
import {PageSwipeArea} from '@veduta/app/components/content/Pager';
import {Box} from '@veduta/app/components/core';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {WeatherBackdrop} from '@veduta/app/components/town/WeatherBackdrop';
import {CityDots} from '@veduta/app/components/weather/CityDots';
import {CollapsedConditions, CurrentConditions} from '@veduta/app/components/weather/CurrentConditions';
import {ForecastSheet, ROUNDED_TOP_STYLE} from '@veduta/app/components/weather/ForecastSheet';
import {PageScreen} from '@veduta/app/components/weather/PageScreen';
import {PinnedBanners} from '@veduta/app/components/weather/PinnedBanners';
import {getSceneLift, getSheetTop, SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useStaleWeatherAnnouncement} from '@veduta/app/components/weather/StaleWeatherBanner';
import {StatusBanners} from '@veduta/app/components/weather/StatusBanners';
import {WeatherArtControls} from '@veduta/app/components/weather/WeatherArtControls';
import {WEATHER_HEADER_HEIGHT, WeatherHeader} from '@veduta/app/components/weather/WeatherHeader';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import type {CityWeather} from '@veduta/app/hooks/useWeather';
import {useWeatherArt} from '@veduta/app/hooks/useWeatherArt';
import {playHaptic} from '@veduta/app/utils/haptics';
import {type Size, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import type {Forecast} from '@veduta/domain/weather/forecast';

const PARALLAX_RATE = 0.5;
const MAX_PARALLAX_OFFSET = 172;
/** The lifted art takes its own scrim away from under the header. */
const HEADER_SCRIM = {opacity: 0.25, tailHeight: 140, fade: {hiddenAt: 100, visibleAt: MAX_PARALLAX_OFFSET / PARALLAX_RATE}};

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
  const art = useWeatherArt(city, forecast);
  const {overlay} = art;
  useStaleWeatherAnnouncement(weather, forecast.fetchedAt, isActive);

  const headerHeight = useSafeAreaInsets().top + WEATHER_HEADER_HEIGHT;
  const [bannerSize, handleBannerLayout] = useLayoutSize();
  const artHeight = getSheetTop(size, art.crops, bannerSize.height);
  const sceneLift = getSceneLift(size, art.crops, bannerSize.height);
  const sheetTop = artHeight - sceneLift;
  const visibleSheetHeight = size.height - sheetTop;
  const expandedOffset = sheetTop - headerHeight;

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
      <Animated.View style={[StyleSheet.absoluteFill, {top: -sceneLift}, parallaxStyle]}>
        <WeatherBackdrop art={art} sheetTop={artHeight} isActive={isActive} />
      </Animated.View>
      <Animated.View style={[{position: 'absolute', width: '100%', height: headerHeight + HEADER_SCRIM.tailHeight}, headerScrimStyle]}>
        <Scrim overlay={{color: overlay, scrimOpacity: HEADER_SCRIM.opacity}} holdEnd={headerHeight / (headerHeight + HEADER_SCRIM.tailHeight)} fadeEnd={1} />
      </Animated.View>
      <WeatherHeader city={city} overlay={overlay}>
        <CollapsedConditions forecast={forecast} overlay={overlay} scrollOffset={scrollOffset}>
          <CityDots cityId={city.id} overlay={overlay} />
        </CollapsedConditions>
      </WeatherHeader>
      <Box flex={1} style={ROUNDED_TOP_STYLE}>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          showsVerticalScrollIndicator={false}
          refreshControl={<RefreshControl refreshing={isPullRefreshing} onRefresh={handlePull} tintColor={TEXT_OVERLAY_COLORS[overlay].text} />}>
          <PageSwipeArea>
            <Box minHeight={expandedOffset} gap={8}>
              <CurrentConditions forecast={forecast} overlay={overlay} scrollOffset={scrollOffset} />
              <WeatherArtControls art={art} size={size} sheetTop={artHeight} scrollOffset={scrollOffset} />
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
            onBannerLayout={handleBannerLayout}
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
