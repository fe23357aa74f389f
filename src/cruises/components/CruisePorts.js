import { PoiRow } from '../../pois/components/PoiRow.js';
import { Button } from '../../shared/components/Button.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';

export function CruisePorts({ cruise }) {
  const { t } = useTranslation('cruises');
  const { openDirections } = useLinks();
  const ports = cruise.port_object_ids.map((id) => cruise.poisById.get(id));
  return (
    <Section title={t('ports.title')}>
      <RowGroup>
        {ports.map((port, index) => (
          <PoiRow
            key={port.id}
            poi={port}
            subtitle={t(index === 0 ? 'ports.boarding' : 'ports.arrival', {
              address: port.address ?? port.locality,
            })}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('ports.directions')}
        onPress={() => openDirections(ports[0])}
      />
    </Section>
  );
}
