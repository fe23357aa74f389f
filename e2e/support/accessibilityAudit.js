import axe from 'axe-core';
import { MIN_TOUCH_SIZE } from '../../src/shared/theme/tokens.js';

/** Rules about web documents, which a native app is not. */
const DISABLED_AXE_RULES = {
  'landmark-one-main': 'VoiceOver and TalkBack have no landmarks in an app.',
  region: 'VoiceOver and TalkBack have no landmarks in an app.',
  'heading-order': 'A native heading has no level.',
  'page-has-heading-one': 'A native heading has no level.',
  'scrollable-region-focusable': 'A native scroll view needs no tab stop to be scrolled.',
};

/** Runs in the page. */
async function findAxeViolations(disabledRuleIds) {
  const rules = Object.fromEntries(disabledRuleIds.map((id) => [id, { enabled: false }]));
  const { violations } = await globalThis.axe.run({ rules, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element} ${failureSummary.replace(/\s+/g, ' ')}`;
    }),
  );
}

/** Runs in the page. Every `Pressable` has a tab index, as do a modal's empty focus guards. */
function findControlViolations(minSize) {
  const controls = [
    ...document.querySelectorAll('[tabindex="0"]:not(:empty), button, input, textarea'),
  ].filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'));
  return controls.flatMap((control) => {
    // The whole row of a switch toggles it.
    const target = control.role === 'switch' ? control.closest('[tabindex="-1"]') : control;
    const { offsetWidth: width, offsetHeight: height } = target ?? control;
    const name = control.ariaLabel ?? control.textContent;
    const hasRole = control.role || control.matches('button, input, textarea');
    return [
      !hasRole && `no role: "${name}"`,
      Math.min(width, height) < minSize && `target of ${width}×${height}: "${name}"`,
    ].filter(Boolean);
  });
}

/** Resolves with a description of each accessibility violation in the page's current state. */
export async function auditPage(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.addScriptTag({ content: axe.source });
  }
  return [
    ...(await page.evaluate(findAxeViolations, Object.keys(DISABLED_AXE_RULES))),
    ...(await page.evaluate(findControlViolations, MIN_TOUCH_SIZE)),
  ];
}
