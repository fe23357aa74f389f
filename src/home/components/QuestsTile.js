import { useNavigation } from '@react-navigation/native';
import { useOpenAttempts } from '../../quests/hooks/useAttempts.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { HomeTile } from './HomeTile.js';

export function QuestsTile() {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  const attempt = useOpenAttempts().data?.[0];
  const status = attempt
    ? t('teamAtStop', {
        team: attempt.team_name,
        number: attempt.current_stop + 1,
        total: attempt.stop_count,
      })
    : t('tileStatus');
  return (
    <HomeTile
      icon="flag"
      hue="orange"
      title={t('title')}
      status={status}
      onPress={() => navigation.navigate('QuestsTab')}
    />
  );
}
