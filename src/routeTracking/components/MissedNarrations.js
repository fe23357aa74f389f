import { useState } from 'react';
import { Icon } from '../../shared/components/Icon.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { createCueNarration } from '../utils/cueNarration.js';
import { listMissedCues } from '../utils/narrationQueue.js';

/** Offers the narrations that were passed unheard, such as while the phone was locked. */
export function MissedNarrations({ route }) {
  const { t } = useTranslation('routeTracking');
  const { language, localize } = useLocale();
  const { narrationPlayer } = useRuntime();
  const [isExpanded, setIsExpanded] = useState(false);
  const cues = useRouteTracking((state) =>
    state.tracker.progress ? listMissedCues(route, state.tracker.progress, state) : [],
  );
  if (cues.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title={t('missed.title', { count: cues.length })}
        subtitle={t('missed.subtitle')}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        cues.map((cue) => (
          <ListRow
            key={cue.id}
            icon="play-circle"
            title={localize(cue.record, 'title')}
            aria-label={t('missed.play', { title: localize(cue.record, 'title') })}
            trailing={null}
            onPress={() => narrationPlayer.play(createCueNarration(cue, language))}
          />
        ))}
    </RowGroup>
  );
}
