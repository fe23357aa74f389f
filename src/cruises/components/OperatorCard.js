import { Button } from '../../shared/components/Button.js';
import { Card } from '../../shared/components/Card.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { formatWebsite } from '../../shared/links/links.js';
import { useLinks } from '../../shared/links/useLinks.js';

/** Sends visitors to the operator of `cruise` for the cruises that the guide does not list. */
export function OperatorCard({ cruise, style }) {
  const { t } = useTranslation('cruises');
  const { openLink } = useLinks();
  return (
    <Card style={style}>
      <Text variant="heading">{t('operator.title')}</Text>
      <Text color="muted">{t('operator.message', { operator: cruise.operator })}</Text>
      <Button
        role="link"
        icon="open-outline"
        label={formatWebsite(cruise.website)}
        onPress={() => openLink(cruise.website)}
      />
    </Card>
  );
}
