import { VIEWPORTS } from '../support/preview.js';

function createVariant(language, theme, size, fontScale) {
  const suffix = fontScale ? `-text${fontScale * 100}` : '';
  return {
    name: `${language}-${theme}-${size}${suffix}`,
    appOptions: { language, theme, fontScale, viewport: VIEWPORTS[size] },
  };
}

export const VARIANTS = [
  ...['en', 'pl'].flatMap((language) =>
    ['dark', 'light'].flatMap((theme) =>
      ['large', 'small'].map((size) => createVariant(language, theme, size)),
    ),
  ),
  createVariant('pl', 'dark', 'large', 2),
  createVariant('en', 'light', 'small', 2),
];
