import assert from 'node:assert/strict';

// react-native-web hard-codes this value in `Dimensions`, and ignores the font scaling props.
const FIXED_FONT_SCALE_SOURCE = 'fontScale: 1,';

/** Runs in the page. Scales each text as a phone does, within the limits of its React props. */
function scaleTexts(fontScale) {
  const TEXT_SELECTOR = 'div[dir], div[dir] > span, h1[dir], h2[dir], h3[dir], input, textarea';
  const scaledElements = new WeakSet();

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleText(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.style.fontSize = `calc(${scale} * ${fontSize})`;
    element.style.lineHeight = lineHeight === 'normal' ? '' : `calc(${scale} * ${lineHeight})`;
    scaledElements.add(element);
  }

  new MutationObserver(() =>
    [...document.querySelectorAll(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .forEach(scaleText),
  ).observe(document, { childList: true, subtree: true });
}

/** Emulates the phone's text size setting, which a browser lacks. Call it before the app loads. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    assert.ok(source.includes(FIXED_FONT_SCALE_SOURCE), 'The bundle has no fixed font scale.');
    const body = source.replaceAll(FIXED_FONT_SCALE_SOURCE, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
