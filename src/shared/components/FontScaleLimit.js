import { createContext } from 'react';

const MAX_FONT_SCALE = 2;
const MAX_BAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Text in a header, bar or banner, which never scrolls away, grows less than the content does. */
export function FontScaleLimit({ maxScale = MAX_BAR_FONT_SCALE, children }) {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}
