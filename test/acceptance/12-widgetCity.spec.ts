import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

// IosWidget.test.ts and AndroidWidget.test.ts in app/widgets run this check on the native layouts.
test('12. With a second saved city as the widget city, the widget preview shows its temperature and latest scene', async ({app, page, apiUrl}) => {
  await app.completeOnboarding();
  await app.addPackCredits(1);
  await app.addCity('Lisbon');
  await app.addCity('Tokyo');
  await app.generateScene();
  await page.goto('/weather?cityId=current');
  await expect(app.getButton('Paris, change city')).toBeVisible();

  await app.openTab('Settings');
  await app.getButton('Widget city, Paris').click();
  await app.screen.getByRole('radio', {name: 'Tokyo'}).click();

  const [scene] = (await app.sendRequest('GET', '/scenes')).scenes;
  const expectedTemperature = `${Math.round(scene.weather.temp)}°`.replace('-', '−');
  const expectedImage = await (await page.request.get(apiUrl + scene.files.preview)).body();
  for (const size of ['small', 'medium', 'large']) {
    const widget = app.panel.getByRole('link', {name: `Open the ${size} widget`});
    await expect(widget.getByText('Tokyo', {exact: true})).toBeVisible();
    await expect(widget.getByText(expectedTemperature, {exact: true}).first()).toBeVisible();
    // The previous city's picture stays in the document until the new one, which loads lazily, has appeared.
    const imageBytes = await widget
      .locator('img[src^="blob:"]')
      .last()
      .evaluate(async image => [...(await (await fetch(image.src)).bytes())]);
    expect(expectedImage.equals(Buffer.from(imageBytes))).toBe(true);
  }

  await app.panel.getByRole('link', {name: 'Open the small widget'}).click();
  await expect(app.getButton('Tokyo, change city')).toBeVisible();
});
