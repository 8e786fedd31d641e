import {DEFAULT_WEATHER_CONTROLS, WEATHER_CONTROLS_PATH} from '@veduta/dev/weather/weatherControls';
import {expect, test} from '@veduta/test/harness/fixtures';

// The controls belong to the server, which the following tests share.
test.afterEach(({app}) => app.sendRequest('POST', WEATHER_CONTROLS_PATH, DEFAULT_WEATHER_CONTROLS));

test('the next-hour line opens the forecast', async ({app}) => {
  await app.completeOnboarding();
  await app.panel.getByRole('radio', {name: 'Rain', exact: true}).click();

  await app.getButton('Rain stopping in about 40 min. Show the forecast').click();

  await expect(app.screen.getByRole('img', {name: /^Chart of precipitation/})).toBeInViewport({ratio: 1});
  await expect(app.screen.getByRole('heading', {name: '10 days'})).toBeInViewport();
});

test('an open app fetches minute data again after five minutes', async ({app, page}) => {
  await page.clock.install();
  await app.completeOnboarding();
  await expect(app.screen.getByText(/^Feels like/)).toBeVisible();
  await app.sendRequest('POST', WEATHER_CONTROLS_PATH, {alertSeverities: ['severe']});

  await page.clock.fastForward('05:01');

  await expect(app.getButton(/^Flood warning/)).toBeVisible();
});

test('an outage keeps the weather on screen, and Retry recovers', async ({app}) => {
  await app.completeOnboarding();
  await expect(app.screen.getByText(/^Feels like/)).toBeVisible();

  await app.panel.getByRole('switch', {name: 'Weather service is down'}).click();
  await expect(app.screen.getByText('Can’t refresh', {exact: true})).toBeVisible();
  await expect(app.screen.getByText(/^Feels like/)).toBeVisible();

  await app.sendRequest('POST', WEATHER_CONTROLS_PATH, {isOffline: false});
  await app.getButton('Retry').click();
  await expect(app.screen.getByText('Can’t refresh', {exact: true})).toBeHidden();
});

test('a swipe deletes a saved city', async ({app, page}) => {
  await app.completeOnboarding();
  await app.getButton('Paris, change city').click();
  await app.screen.getByRole('searchbox').fill('tokyo');
  await app.getButton('Tokyo, Japan').click();
  await app.getButton('Tokyo, change city').click();

  const row = await app.getButton(/^Tokyo, \d/).boundingBox();
  await page.mouse.move(row.x + 300, row.y + 40);
  await page.mouse.down();
  await page.mouse.move(row.x + 150, row.y + 40, {steps: 10});
  await page.mouse.up();
  await app.getButton('Delete Tokyo').click();
  await app.getButton('Close').click();

  await expect(app.getButton('Paris, change city')).toBeVisible();
});

test('swiping the art shows the previous city', async ({app, page}) => {
  await app.completeOnboarding();
  await app.addCity('Tokyo');

  const chip = await app.getButton('Tokyo, change city').boundingBox();
  await page.mouse.move(chip.x + 20, chip.y + 200);
  await page.mouse.down();
  await page.mouse.move(chip.x + 300, chip.y + 200, {steps: 10});
  await page.mouse.up();

  await expect(app.getButton('Paris, change city')).toBeInViewport();
});
