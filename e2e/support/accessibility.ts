import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical finding of axe-core. */
export const expectAccessible = async (page: Page): Promise<void> => {
  await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    // Behind a confirmation nothing can be reached, which axe works out only for plain dialogs.
    const scope = document.querySelector('[role=alertdialog]') ?? document;
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(scope);
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  });
  expect(findings).toEqual([]);
};
