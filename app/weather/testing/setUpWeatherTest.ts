import {addMinutes} from 'date-fns/addMinutes';

import {loadRuntime} from '@veduta/app/runtime/runtime';
import type {Services} from '@veduta/app/services/services';
import {createTestServices, TEST_NOW} from '@veduta/app/testing/testServices';
import {setWeatherHandlers} from '@veduta/app/weather/testing/cities';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';

export async function loadWeatherRuntime(services: Services) {
  const runtime = await loadRuntime(services);
  // Garbage-collection timers would outlive the test.
  runtime.queryClient.setQueryDefaults([], {gcTime: Infinity});
  return runtime;
}

/** A fresh install whose server responds with `snapshot`, and whose clock the test advances. */
export async function setUpWeatherTest(snapshot?: WeatherSnapshot) {
  let now = snapshot ? new Date(snapshot.fetchedAt) : TEST_NOW;
  const services = createTestServices({clock: {now: () => now}});
  setWeatherHandlers(services.network, snapshot);

  return {
    runtime: await loadWeatherRuntime(services),
    services,
    server: services.network,
    location: services.location,
    advanceMinutes(minuteCount: number) {
      now = addMinutes(now, minuteCount);
    },
  };
}
