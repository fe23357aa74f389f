import { StyleSheet, View } from 'react-native';
import { Button } from '../../shared/components/Button.js';
import { Icon } from '../../shared/components/Icon.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { spacing } from '../../shared/theme/tokens.js';
import { formatSeason } from '../utils/season.js';

function TimetableRow({ icon, title, text }) {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color="accentText" />
        <Text variant="strong">{title}</Text>
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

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
            <TimetableRow key={name} icon={icon} title={t(`planning.${name}`)} text={text} />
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

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingVertical: spacing.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { fontSize: 15, lineHeight: 22 },
});
