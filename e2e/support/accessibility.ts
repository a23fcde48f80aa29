import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET = 44;
const CONTROL_SELECTOR = [
  'button, input, textarea',
  ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join(', ');

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude('.system-bars')
    .options({ resultTypes: ['violations'] })
    // This rule is about scrolling with a hardware keyboard in a browser.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 240)} ${node.failureSummary ?? ''}`),
    );
}

/** A browser ignores `hitSlop`, so a control's own box must reach the minimum size. */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility({ visibilityProperty: true }))
        .filter(control => !control.closest('[aria-hidden="true"], [inert]'))
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          control =>
            `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth} x ${control.offsetHeight}`,
        ),
    MIN_TOUCH_TARGET,
  );
}
