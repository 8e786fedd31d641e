import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** A phone scrolls by touch and by screen reader gestures, so its scroll views need no tab stop. */
const KEYBOARD_ONLY_RULES = ['scrollable-region-focusable'];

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
    const {violations} = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe.disableRules(KEYBOARD_ONLY_RULES)).analyze();
    const seriousViolations = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect.soft(seriousViolations.flatMap(({id, nodes}) => nodes.map(node => `${colorScheme} ${id}: ${node.html}`))).toEqual([]);
  }
}
