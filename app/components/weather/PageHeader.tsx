import type {ComponentProps, ReactElement} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {usePageState} from '@veduta/app/components/content/Pager';
import {WeatherHeader} from '@veduta/app/components/weather/WeatherHeader';

/** A header that stays in place while its page slides, so that the page's edge wipes from one city's header to the next. */
export function PageHeader(props: ComponentProps<typeof WeatherHeader>): ReactElement {
  const {index, width, position} = usePageState();
  const stationaryStyle = useAnimatedStyle(() => ({transform: [{translateX: (position.get() - index) * width}]}));
  return (
    <Animated.View style={stationaryStyle}>
      <WeatherHeader {...props} />
    </Animated.View>
  );
}
