import {pressPanelButton} from '@veduta/test/harness/credits';
import {expect, test} from '@veduta/test/harness/fixtures';

// phoneNotificationCenter.test.ts in app/services/phone runs this check on what the system's scheduler receives.
test('11. With the language set to Spanish, the preview delivers the 07:30 reminder in Spanish', async ({app, page}) => {
  await app.completeOnboarding();
  await app.openTab('Settings');
  await app.screen.getByRole('switch', {name: 'Morning reminder'}).click();
  await app.getButton('Language, English').click();
  await page.getByRole('radio', {name: 'Español'}).click();
  // The widgets and the reminders get the city's Spanish name from the same refresh.
  await expect(app.panel.getByRole('img', {name: /^París, /})).toHaveCount(3);

  await expect(app.panel.getByText(/^Next reminder: .*07:30/)).toBeVisible();
  await pressPanelButton(app, 'Deliver it now');

  await expect(app.panel.getByRole('link', {name: /^Hoy en París: .+, máxima de −?\d+°, mínima de −?\d+°/})).toBeVisible();
});
