import { escapeRegExp } from 'es-toolkit/string';
import { findControl, openTab, pressControl } from './controls.js';
import { callFake, setDatabaseFault } from './serviceOverrides.js';
import { createTranslator } from './translations.js';

const MAX_SCROLL_PAGE_COUNT = 5;

/** Runs in the page. Resolves once nothing has happened for `idleMs`, or after `timeoutMs`. */
async function waitUntilIdle({ idleMs, timeoutMs }) {
  const deadline = performance.now() + timeoutMs;
  let activityTime = performance.now();

  function recordActivity() {
    activityTime = performance.now();
  }

  function isTransition({ playState, effect }) {
    return playState === 'running' && effect.getTiming().iterations !== Infinity;
  }

  const observer = new MutationObserver(recordActivity);
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (performance.now() < Math.min(deadline, activityTime + idleMs)) {
    await new Promise(requestAnimationFrame);
    if (globalThis.pendingSqliteCount > 0 || document.getAnimations().some(isTransition)) {
      recordActivity();
    }
  }
  observer.disconnect();
}

/** Runs in the page. Scrolls the frontmost list by `pageCount` pages; returns whether it moved. */
function scrollByPages(pageCount) {
  const list = [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight + 24 &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      element.checkVisibility(),
  );
  const initialOffset = list?.scrollTop;
  list?.scrollBy(0, pageCount * list.clientHeight * 0.85);
  return Math.abs(list?.scrollTop - initialOffset) > 24;
}

/** Returns a pattern for the name of a control that has more text than `text`. */
export function matchPart(text) {
  return new RegExp(escapeRegExp(text.trim()));
}

/** The actions of a scenario. `onState(name)` runs whenever a state is fully drawn. */
export function createAppDriver({ page, host, language, onState }) {
  const t = createTranslator(language);

  function waitForIdlePage() {
    return page.evaluate(waitUntilIdle, { idleMs: 200, timeoutMs: 4000 });
  }

  async function capture(stateName) {
    await waitForIdlePage();
    await onState(stateName);
  }

  return {
    page,
    host,
    t,
    capture,
    localize: (record, fieldName) => record[`${fieldName}_${language}`],
    press: (name, role) => pressControl(page, name, role),
    fill: (name, text, role = 'textbox') => findControl(page, name, role).fill(text),
    goBack: () => pressControl(page, t('common:back')),
    openTab: (name) => openTab(page, name),
    callFake: (...call) => callFake(page, ...call),
    setDatabaseFault: (fault) => setDatabaseFault(page, fault),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

    /** Waits first, so that the restart loses no write. */
    async restart() {
      await waitForIdlePage();
      await page.reload();
    },

    scrollTo: (name, role) =>
      findControl(page, name, role).evaluate((control) =>
        control.scrollIntoView({ block: 'center' }),
      ),

    /** Scrolls a virtualised list until it has drawn the control. */
    async scrollListTo(name) {
      await waitForIdlePage();
      await page.evaluate(scrollByPages, -100);
      do {
        await waitForIdlePage();
      } while (!(await findControl(page, name).count()) && (await page.evaluate(scrollByPages, 2)));
    },

    /** Captures a long screen page by page, and returns to its top. */
    async captureScrolling(stateName, pageCount = MAX_SCROLL_PAGE_COUNT) {
      await capture(stateName);
      for (let number = 2; number <= pageCount; number += 1) {
        if (!(await page.evaluate(scrollByPages, 1))) break;
        await capture(`${stateName}, page ${number}`);
      }
      await page.evaluate(scrollByPages, -pageCount);
    },
  };
}
