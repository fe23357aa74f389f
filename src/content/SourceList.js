import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../shared/components/Icon.js';
import { Text } from '../shared/components/Text.js';
import { Touchable } from '../shared/components/Touchable.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { formatWebsite } from '../shared/links/links.js';
import { spacing } from '../shared/theme/tokens.js';

/** A source is an address, or a site or data set followed by a comma and details. */
function getSourceName(source) {
  return formatWebsite(source).split(',')[0];
}

/** Names the sites and data sets that a record's facts come from; a tap shows a long list whole. */
export function SourceList({ sources }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <Text
        variant="caption"
        color="muted"
        numberOfLines={isExpanded ? undefined : 1}
        style={styles.text}
      >
        {t('sources', { sources: uniq(sources.map(getSourceName)).join(', ') })}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
