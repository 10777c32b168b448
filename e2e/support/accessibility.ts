import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on what axe-core rates serious or critical on the screen now showing. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const findings = async () => {
    const { violations } = await page.evaluate<axe.AxeResults>(
      "axe.run({ resultTypes: ['violations'] })",
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
      );
  };
  // Contrast reads too low while something is still fading in.
  await expect.poll(findings, { timeout: 20_000 }).toEqual([]);
}
