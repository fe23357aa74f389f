import { StyleSheet, View } from 'react-native';
import { useContentState } from '../../content/useContent.js';
import { Icon } from '../../shared/components/Icon.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { ProgressBar } from '../../shared/components/ProgressBar.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

/** The progress of installing the bundled guide. */
export function InstallRow() {
  const { t } = useTranslation('onboarding');
  const { catalog, progress } = useContentState((state) => state);
  const isInstalled = catalog !== null;
  return (
    <ListRow
      leading={<IconTile icon="book" hue="blue" />}
      title={t('guide.title')}
      subtitle={t(isInstalled ? 'guide.installed' : 'guide.installing')}
      trailing={
        isInstalled ? (
          <Icon name="checkmark-circle" size={26} color="success" />
        ) : (
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('guide.installing')} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: 72 },
});
