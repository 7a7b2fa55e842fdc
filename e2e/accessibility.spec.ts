import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sampleRoutes } from '../test/sampleRoutes';
import { expect, restore, sampleBackup, test } from './support/app';

const LONG_TITLE =
  'Çarşamba günü muhasebeciye gönderilecek belgeleri hazırla, imzalat ve kargoya ver; sonra da ara '
    .repeat(2)
    .slice(0, 120);

const withLongTitles = (backup: string) =>
  backup.replace(/"(title|payee|name|counterparty|destination|text)": "[^"]*"/g, `"$1": "${LONG_TITLE}"`);

async function faultsOnEveryRoute(page: Page, backup: string, faultsOf: () => Promise<string[]>) {
  test.setTimeout(400_000);
  await restore(page, backup);
  const faults = [];
  for (const { route, link } of sampleRoutes()) {
    await page.goto(link);
    await page.getByRole('button').first().waitFor();
    await page.evaluate(() => document.fonts.ready);
    faults.push(...(await faultsOf()).map((fault) => `${route}: ${fault}`));
  }
  return faults;
}

/** Runs in the page. Enlarges text as a phone's setting would, then lists what is too small or cut off. */
function layoutFaults(textScale: number) {
  const shown = [...document.querySelectorAll<HTMLElement>('#root *')].filter(
    (element) => element instanceof HTMLElement && element.checkVisibility() && !element.closest('[inert]'),
  );
  const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const texts = shown.filter(hasText).map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `${fontSize * textScale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * textScale}px`;
  }

  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 30);
  const controls =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const isSmall = ({ width, height }) => width < 43.5 || height < 43.5;
  const isCut = (element) => {
    const { left, right } = element.getBoundingClientRect();
    const isShortened = getComputedStyle(element).textOverflow === 'ellipsis';
    return (
      !isShortened && (left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1)
    );
  };
  return [
    ...shown
      .filter((element) => element.matches(controls) && isSmall(element.getBoundingClientRect()))
      .map((element) => `small target "${nameOf(element)}"`),
    ...texts.filter(({ element }) => isCut(element)).map(({ element }) => `cut text "${nameOf(element)}"`),
  ];
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any route in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const faults = await faultsOnEveryRoute(page, sampleBackup, async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id} ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
        );
    });
    expect(faults).toEqual([]);
  });
}

test.describe('in Turkish, with 120-character titles', () => {
  test.use({ locale: 'tr-TR' });

  for (const { width, height, textScale } of [
    { width: 320, height: 568, textScale: 2 },
    { width: 360, height: 740, textScale: 1 },
    { width: 1024, height: 1366, textScale: 1 },
  ]) {
    test(`nothing is cut or too small at ${width} wide and ${textScale * 100}% text`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      const faultsOf = () => page.evaluate(layoutFaults, textScale);
      expect(await faultsOnEveryRoute(page, withLongTitles(sampleBackup), faultsOf)).toEqual([]);
    });
  }
});
