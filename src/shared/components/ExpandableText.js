import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/useTranslation.js';
import { collapseWhitespace } from '../utils/text.js';
import { Paragraphs } from './Paragraphs.js';
import { Text } from './Text.js';
import { TextLink } from './TextLink.js';

/** The first `lineCount` lines of guide text, with a link to the rest. `children` are more links. */
export function ExpandableText({ text, lineCount = 4, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      {isExpanded ? (
        <Paragraphs text={text} />
      ) : (
        <Text numberOfLines={lineCount}>{collapseWhitespace(text)}</Text>
      )}
      <View style={styles.links}>
        <TextLink
          label={t(isExpanded ? 'collapse' : 'expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
