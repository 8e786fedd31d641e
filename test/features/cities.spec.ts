import {expect, test} from '@veduta/test/harness/fixtures';

test.use({painterMode: 'quick'});

test('a dragged city keeps its new position after a restart', async ({app, page}) => {
  await app.completeOnboarding();
  await app.addCity('Lisbon');
  await app.addCity('Tokyo');
  await app.getButton('Tokyo, change city').click();
  const getRowBox = (name: string) => app.getButton(new RegExp(`^${name}, \\d`)).boundingBox();
  const isTokyoFirst = async () => (await getRowBox('Tokyo')).y < (await getRowBox('Lisbon')).y;

  await app.getButton(/^Tokyo, \d/).hover();
  const row = await getRowBox('Tokyo');
  const handle = {x: row.x + row.width + 20, y: row.y + row.height / 2};
  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  // The row grows once it is lifted.
  await expect.poll(async () => (await getRowBox('Tokyo')).width).toBeGreaterThan(row.width);
  await page.mouse.move(handle.x, handle.y - row.height, {steps: 10});
  await expect.poll(isTokyoFirst).toBe(true);
  await page.mouse.up();

  await page.reload();
  await app.getButton('Tokyo, change city').click();
  await expect.poll(isTokyoFirst).toBe(true);
});
