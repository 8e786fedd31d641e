import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Runs axe on the phone's screen and its dialogs, in both themes. */
export async function expectNoSeriousViolations(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    // The page has no frames, so axe need not open a second page to merge their results.
    const axe = new AxeBuilder({page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .include('body > div');
    // The themes differ only in colour.
    const {violations} = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    const seriousViolations = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.flatMap(({id, nodes}) => nodes.map(node => `${colorScheme} ${id}: ${node.html}`))).toEqual([]);
  }
}
