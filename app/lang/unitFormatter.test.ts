import {createIntl} from 'react-intl';

import {createUnitFormatter} from '@veduta/app/lang/unitFormatter';

const metric = createUnitFormatter(createIntl({locale: 'en-GB'}), {windUnit: 'kilometersPerHour', precipitationUnit: 'millimeters'});
const customary = createUnitFormatter(createIntl({locale: 'en-US'}), {windUnit: 'milesPerHour', precipitationUnit: 'inches'});

test.each([
  ['formatWindSpeed', 36, '36 km/h', '22 mph'],
  ['formatPrecipitation', 20.32, '20 mm', '0.8 in'],
  ['formatPrecipitation', 1.26, '1.3 mm', '0.05 in'],
  ['formatPrecipitation', 0.02, '<0.1 mm', '<0.01 in'],
  ['formatPrecipitation', 0, '0 mm', '0 in'],
  ['formatSnowfall', 76.2, '7.6 cm', '3 in'],
])('%s(%d) is %s or %s', (method, value, ...expected) => {
  expect([metric, customary].map(formatter => formatter[method](value).replace(/\s/, ' '))).toEqual(expected);
});

test.each([
  ['getPressureQuantity', 1010.5, '1011 hPa', '29.84 inHg'],
  ['getDistanceQuantity', 16_100, '16 km', '10 mi'],
])('%s(%d) is %s or %s', (method, value, ...expected) => {
  expect([metric, customary].map(formatter => Object.values(formatter[method](value)).join(' '))).toEqual(expected);
});
