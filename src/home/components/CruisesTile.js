import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../content/useContent.js';
import { isInUsualSeason } from '../../cruises/utils/season.js';
import { useCanalDate } from '../../shared/device/useCanalDate.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { HomeTile } from './HomeTile.js';

export function CruisesTile() {
  const { t } = useTranslation('home');
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const today = useCanalDate();
  const { cruises } = useCatalog();

  function describeSeason() {
    if (cruises.length === 0) {
      return t('cruisesStatus.unknown');
    }
    if (cruises.some((cruise) => isInUsualSeason(cruise, today))) {
      return t('cruisesStatus.current');
    }
    const date = formatDate(cruises[0].season_from, { day: 'numeric', month: 'long' });
    return t('cruisesStatus.closed', { date });
  }

  return (
    <HomeTile
      icon="boat"
      hue="blue"
      title={t('cruises:title')}
      status={describeSeason()}
      onPress={() => navigation.navigate('CruisesTab')}
    />
  );
}
