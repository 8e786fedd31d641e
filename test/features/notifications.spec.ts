import {DEFAULT_WEATHER_CONTROLS, WEATHER_CONTROLS_PATH} from '@veduta/dev/weather/weatherControls';
import {pressPanelButton} from '@veduta/test/harness/credits';
import {expect, test} from '@veduta/test/harness/fixtures';

const OFFER_LABEL = 'Get a morning forecast and alerts';

// Playwright's own time zone override would block the one below.
test.use({timezoneId: ''});

test.afterEach(({app}) => app.sendRequest('POST', WEATHER_CONTROLS_PATH, DEFAULT_WEATHER_CONTROLS));

test('Weather offers notifications on the second launch only', async ({app, page}) => {
  await app.completeOnboarding();
  for (const expectedOfferCount of [0, 1, 0]) {
    await expect(app.screen.getByRole('list', {name: '10 days'})).toBeVisible();
    await expect(app.getButton(OFFER_LABEL)).toHaveCount(expectedOfferCount);
    await page.reload();
  }
});

test('the offer turns the reminder on', async ({app, page}) => {
  await app.completeOnboarding();
  await page.reload();
  await app.getButton(OFFER_LABEL).click();
  await app.screen.getByRole('switch', {name: 'Morning reminder'}).click();
  await app.getButton('Done').click();
  await expect(app.panel.getByText(/^Next reminder: .*07:30/)).toBeVisible();
});

test('returning to the app in another time zone moves the reminder to that zone', async ({app, context, page}) => {
  await app.completeOnboarding();
  await app.openTab('Settings');
  await app.screen.getByRole('switch', {name: 'Morning reminder'}).click();
  await expect(app.panel.getByText(/^Next reminder/)).toBeVisible();

  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', {timezoneId: 'Asia/Kathmandu'});
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  await expect(app.panel.getByText(/^Next reminder: .*07:30 GMT\+5:45/)).toBeVisible();
});

test('a new alert arrives as a notification that opens it', async ({app}) => {
  await app.completeOnboarding();
  await app.openTab('Settings');
  await app.screen.getByRole('switch', {name: 'Weather alerts'}).click();
  await pressPanelButton(app, 'Raise an alert');

  await app.panel.getByRole('link', {name: /Paris · Until /}).click();

  await expect(app.screen.getByText('From the issuing agency')).toBeVisible();
});
