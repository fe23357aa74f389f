import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card.js';
import { Icon } from '../../../shared/components/Icon.js';
import { IconButton } from '../../../shared/components/IconButton.js';
import { Text } from '../../../shared/components/Text.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useServices } from '../../../shared/runtime/useRuntime.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '../../utils/teamRules.js';

export function PlayerCountField({ value, onChange }) {
  const { t } = useTranslation('quests');
  const { haptics } = useServices();

  function changeCount(playerCount) {
    haptics.playSelection();
    onChange(playerCount);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {t('team.players')}
      </Text>
      <Card style={styles.stepper}>
        <IconButton
          variant="secondary"
          icon="remove"
          label={t('team.fewerPlayers')}
          disabled={value <= MIN_PLAYER_COUNT}
          onPress={() => changeCount(value - 1)}
        />
        <View aria-live="polite" style={styles.count}>
          <Text variant="heading">{t('team.playerCount', { count: value })}</Text>
          <View style={styles.figures}>
            {Array.from({ length: value }, (_, index) => (
              <Icon key={index} name="person" size={15} color="accentText" />
            ))}
          </View>
        </View>
        <IconButton
          variant="secondary"
          icon="add"
          label={t('team.morePlayers')}
          disabled={value >= MAX_PLAYER_COUNT}
          onPress={() => changeCount(value + 1)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.gap },
  count: { flex: 1, alignItems: 'center', gap: 2 },
  figures: { flexDirection: 'row' },
});
