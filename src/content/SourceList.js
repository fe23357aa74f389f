import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Text } from '../shared/components/Text.js';
import { formatWebsite } from '../shared/links/links.js';

/** Names the sites and data sets that a record's facts come from. */
export function SourceList({ sources }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t('sources', { sources: uniq(sources.map(formatWebsite)).join(', ') })}
    </Text>
  );
}
