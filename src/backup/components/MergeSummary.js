import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Notice } from '../../shared/components/Notice.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

const COLLECTION_TILES = {
  favourites: { icon: 'heart', hue: 'rose' },
  notes: { icon: 'document-text', hue: 'amber' },
  teams: { icon: 'people', hue: 'indigo' },
  attempts: { icon: 'flag', hue: 'orange' },
};

function CollectionRow({ collection, step }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useLocale();
  const { name, totalCount, addedCount, updatedCount, unchangedCount } = collection;
  const parts = [
    addedCount > 0 && t(`${step}.added`, { number: formatNumber(addedCount) }),
    updatedCount > 0 && t(`${step}.updated.${name}`, { number: formatNumber(updatedCount) }),
    unchangedCount > 0 && t(`${step}.unchanged`, { number: formatNumber(unchangedCount) }),
  ].filter(Boolean);
  return (
    <ListRow
      accessible
      testID={`restore-${name}`}
      leading={<IconTile {...COLLECTION_TILES[name]} />}
      title={t(`collections.${name}`)}
      subtitle={totalCount > 0 ? parts.join(' · ') : t('collections.absent')}
      trailing={
        <Text variant="heading" color={totalCount > 0 ? 'text' : 'muted'}>
          {formatNumber(totalCount)}
        </Text>
      }
    />
  );
}

/** `step` is 'preview' for what a backup holds and would change, or 'result' for what changed. */
export function MergeSummary({ summary, step }) {
  const { t } = useTranslation('backup');
  const { collections, mergedNoteCount, supersededAttemptCount } = summary;
  return (
    <>
      <RowGroup>
        {collections.map((collection) => (
          <CollectionRow key={collection.name} collection={collection} step={step} />
        ))}
      </RowGroup>
      {supersededAttemptCount > 0 && (
        <Notice tone="warning" icon="flag" message={t(`${step}.supersededAttempts`)} />
      )}
      {mergedNoteCount > 0 && (
        <Notice tone="accent" icon="git-merge" message={t(`${step}.mergedNotes`)} />
      )}
    </>
  );
}
