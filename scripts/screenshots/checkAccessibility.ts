import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_HTML_LENGTH = 160;

/** Throws with one entry for each serious or critical axe-core violation on `page`. */
export async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // This rule requires a tabindex on a browser's scroll container. A native scroll view has none.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const messages = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, help, nodes }) => {
      const firstHtml = nodes[0]?.html.replaceAll(/ (class|style)="[^"]*"/g, '');
      return `${id} (${nodes.length}): ${help}\n  ${firstHtml?.slice(0, MAX_HTML_LENGTH)}`;
    });
  if (messages.length > 0) throw new Error(`Accessibility violations:\n${messages.join('\n')}`);
}
