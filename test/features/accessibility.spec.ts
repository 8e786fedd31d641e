import {readdir} from 'node:fs/promises';

import {DEFAULT_WEATHER_CONTROLS, WEATHER_CONTROLS_PATH} from '@veduta/dev/weather/weatherControls';
import {expectNoSeriousViolations} from '@veduta/test/harness/accessibility';
import {expect, test} from '@veduta/test/harness/fixtures';
import {listSmallTargets, listUnfitTexts} from '@veduta/test/harness/layoutChecks';
import {ScreenTour} from '@veduta/test/harness/ScreenTour';

test.use({locale: 'de-DE', painterMode: 'quick'});

test.afterEach(({app}) => app.sendRequest('POST', WEATHER_CONTROLS_PATH, DEFAULT_WEATHER_CONTROLS));

/** One tour serves every check, so a failure must not hide the later ones. */
const softExpect = expect.configure({soft: true, timeout: 5000});

async function listScreenNames() {
  const fileNames = await readdir(new URL('../../app/components/screens', import.meta.url));
  return fileNames.flatMap(fileName => /^(\w+)Screen\.tsx$/.exec(fileName)?.[1] ?? []);
}

test('every screen is accessible in German on the smallest phone', async ({app, page}) => {
  test.slow();
  await page.goto('/');
  await app.panel.getByRole('radio', {name: '320 × 568'}).click();
  await app.panel.getByRole('radio', {name: 'Rain', exact: true}).click();

  const inspectedNames: string[] = [];
  const tour = new ScreenTour(app, page, screenName =>
    test.step(screenName, async () => {
      await expectNoSeriousViolations(page);
      await softExpect.poll(() => listSmallTargets(page)).toEqual([]);
      await softExpect.poll(() => listUnfitTexts(page)).toEqual([]);
      inspectedNames.push(screenName);
    }),
  );
  await tour.visitWeatherScreens();
  await tour.visitCreditScreens();
  await tour.visitSceneScreens();
  await tour.visitSettingsScreens();
  await tour.visitDeletionScreens();

  expect(inspectedNames).toEqual(expect.arrayContaining(await listScreenNames()));
});
