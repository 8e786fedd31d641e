import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Runs axe on the phone's screen and its dialogs, in both themes. */
export async function expectNoSeriousViolations(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      .include('body > div')
      .analyze();
    const seriousViolations = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.flatMap(({id, nodes}) => nodes.map(node => `${colorScheme} ${id}: ${node.html}`))).toEqual([]);
  }
}
