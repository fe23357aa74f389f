import { View } from 'react-native';
import { Paragraphs } from '../../shared/components/Paragraphs.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { Medallion } from './Medallion.js';

const PORTRAIT_SIZE = 56;
const PORTRAIT_OVERHANG = 18;

/** A speech bubble under the portrait of the quest's guide. `label` replaces the guide's name. */
export function GuideSpeech({ quest, label, text }) {
  const { localize } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <View style={styles.speaker}>
        <Medallion name={quest.guide_artwork} size={PORTRAIT_SIZE} />
        <Text variant="strong" color="accentText" style={styles.name}>
          {label ?? localize(quest, 'guide_name')}
        </Text>
      </View>
      <Paragraphs text={text} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    gap: 6,
    marginTop: PORTRAIT_OVERHANG,
    paddingHorizontal: 14,
    paddingBottom: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  speaker: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
    marginTop: -PORTRAIT_OVERHANG,
  },
  name: { flex: 1, paddingTop: PORTRAIT_OVERHANG + spacing.sm, paddingBottom: spacing.xs },
}));
