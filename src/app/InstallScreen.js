import { StyleSheet, View } from 'react-native';
import { Artwork } from '../content/Artwork.js';
import { useContentState } from '../content/useContent.js';
import { EmptyState } from '../shared/components/EmptyState.js';
import { ProgressBar } from '../shared/components/ProgressBar.js';
import { Screen } from '../shared/components/Screen.js';
import { Text } from '../shared/components/Text.js';
import { isDiskFullError } from '../shared/database/database.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useRuntime } from '../shared/runtime/useRuntime.js';
import { radii, spacing } from '../shared/theme/tokens.js';

/** Shown while content.db is being rebuilt. It is blank during the brief open of a normal launch. */
export function InstallScreen() {
  const { t } = useTranslation('app');
  const { content } = useRuntime();
  const { status, progress, error } = useContentState((state) => state);
  return (
    <Screen>
      {status === 'installing' && (
        <View style={styles.progress}>
          <Artwork name="inclined-plane" style={styles.artwork} />
          <Text role="heading" variant="heading" style={styles.title}>
            {t('install.progress')}
          </Text>
          <ProgressBar progress={progress} label={t('install.progress')} />
        </View>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('install.failed')}
          message={t(isDiskFullError(error) ? 'install.diskFull' : 'install.failedMessage')}
          action={{ label: t('common:retry'), onPress: () => content.open() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.page },
  artwork: {
    aspectRatio: 4 / 3,
    margin: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.chip,
  },
  title: { textAlign: 'center' },
});
