import { useMemo } from 'react';
import { useRuntime } from '../runtime/useRuntime.js';
import { useLocale } from './useLocale.js';

/** Returns `{ t }`, which translates the keys of `namespace` into the current language. */
export function useTranslation(namespace = 'common') {
  const { i18n } = useRuntime();
  const { language } = useLocale();
  return useMemo(() => ({ t: i18n.getFixedT(language, namespace) }), [i18n, language, namespace]);
}
