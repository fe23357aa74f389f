import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { formatSeason } from '../utils/season.js';

export function CruiseTimetable({ cruise }) {
  const { t } = useTranslation('cruises');
  const locale = useLocale();
  const { openLink } = useLinks();
  const seasonText = formatSeason(t, cruise, locale);
  const rows = [
    { name: 'season', icon: 'calendar-outline', text: seasonText },
    { name: 'departures', icon: 'time-outline', text: locale.localize(cruise, 'departures_text') },
    { name: 'return', icon: 'bus-outline', text: locale.localize(cruise, 'return_text') },
    { name: 'booking', icon: 'ticket-outline', text: locale.localize(cruise, 'booking_text') },
  ];
  return (
    <Section title={t('planning.title')}>
      <RowGroup>
        {rows
          .filter((row) => row.text)
          .map(({ name, icon, text }) => (
            <ListRow key={name} icon={icon} title={t(`planning.${name}`)} subtitle={text} />
          ))}
      </RowGroup>
      <Button
        role="link"
        icon="open-outline"
        label={t('planning.openWebsite')}
        onPress={() => openLink(cruise.website)}
      />
    </Section>
  );
}
