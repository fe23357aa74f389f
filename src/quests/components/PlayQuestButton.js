import { useNavigation } from '@react-navigation/native';
import { useSummaries } from '../../content/useContent.js';
import { Button } from '../../shared/components/Button.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

/** Opens the trail's quest. Renders nothing for a trail without one. */
export function PlayQuestButton({ trailId, style }) {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  const quest = useSummaries('quests').data?.find(({ trail_id }) => trail_id === trailId);
  if (!quest) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={t('playQuest')}
      onPress={() => navigation.navigate('Quest', { id: quest.id })}
      style={style}
    />
  );
}
