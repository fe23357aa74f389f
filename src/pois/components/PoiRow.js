import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../shared/components/ListRow.js';
import { useIsNarrowLayout } from '../../shared/components/useIsNarrowLayout.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { PoiThumbnail } from './PoiThumbnail.js';

/** Opens the poi of a summary. Other props go to `ListRow`. */
export function PoiRow({ poi, ...rowProps }) {
  const { localize } = useLocale();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={localize(poi, 'title')}
      subtitle={`${localize(poi, 'type')} · ${poi.locality}`}
      leading={!isNarrow && <PoiThumbnail poi={poi} />}
      onPress={() => navigation.navigate('Poi', { id: poi.id })}
      {...rowProps}
    />
  );
}
