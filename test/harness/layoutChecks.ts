import type {Page} from '@playwright/test';

/** In points. */
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox', 'searchbox'] as const;

/** The app's root and the portals of its dialogs. */
const getPhoneScreen = (page: Page) => page.locator('body > div');

export async function listSmallTargets(page: Page) {
  const targets = [];
  for (const role of CONTROL_ROLES) {
    const controls = getPhoneScreen(page).getByRole(role);
    targets.push(...(await controls.evaluateAll(elements => elements.map(({ariaLabel, offsetWidth, offsetHeight}) => ({ariaLabel, offsetWidth, offsetHeight})))));
  }
  return targets.filter(({offsetWidth, offsetHeight}) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE);
}

/** Lists each text that is cut short, and each word that is split over two lines. */
export function listUnfitTexts(page: Page) {
  return getPhoneScreen(page)
    .locator('[dir=auto]:not([aria-hidden=true] *)')
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.flatMap(element => {
        if (element.scrollWidth > element.clientWidth + 1) return [element.textContent];
        const textNodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
        return textNodes.flatMap(node =>
          [...node.textContent.matchAll(/\p{L}+/gu)].flatMap(({0: word, index}) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getClientRects().length > 1 ? [word] : [];
          }),
        );
      }),
    );
}
