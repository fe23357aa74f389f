import { findFocusedRoute, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { ProgressLine } from '../../shared/components/ProgressLine.js';
import { Text } from '../../shared/components/Text.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useMediaPackProgress, useMediaPackState } from './useMediaPack.js';

const ICONS_BY_STATUS = {
  downloading: { name: 'cloud-download', color: 'accentText' },
  hostBusy: { name: 'hourglass-outline', color: 'warning' },
  waitingForNetwork: { name: 'cloud-offline-outline', color: 'warning' },
  waitingForWifi: { name: 'wifi', color: 'warning' },
  retrying: { name: 'warning', color: 'warning' },
  failed: { name: 'alert-circle', color: 'danger' },
  lowStorage: { name: 'alert-circle', color: 'danger' },
};

function useCompletionToast() {
  const { mediaPack, i18n } = useRuntime();
  useEffect(
    () =>
      mediaPack.store.subscribe(({ status }, previousState) => {
        if (status === 'complete' && previousState.status === 'downloading') {
          showToast({ message: i18n.t('mediaPack:completed') });
        }
      }),
    [mediaPack, i18n],
  );
}

function DownloadProgress() {
  const { progress } = useMediaPackProgress();
  return <ProgressLine progress={progress} />;
}

function ProgressCaption() {
  const { t } = useTranslation('mediaPack');
  const { progressText } = useMediaPackProgress();
  return (
    <Text variant="caption" color="muted">
      {[t('shortTitle'), progressText].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Shows an unfinished download on every tab. Once hidden, it returns in any other status. */
export function MediaDownloadBar({ isHidden }) {
  const { t } = useTranslation('mediaPack');
  const styles = useStyles();
  const navigation = useNavigation();
  const isInSettings = useNavigationState((state) => findFocusedRoute(state)?.name === 'Settings');
  const status = useMediaPackState((state) => state.status);
  const [hiddenStatus, setHiddenStatus] = useState(null);
  useCompletionToast();

  const icon = ICONS_BY_STATUS[status];
  if (!icon || isHidden || isInSettings || status === hiddenStatus) return null;
  return (
    <View style={styles.bar} testID="media-download-bar">
      <DownloadProgress />
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate('Settings')} style={styles.summary}>
          <Icon {...icon} />
          <View style={styles.text}>
            <Text variant="label">{t(`status.${status}`)}</Text>
            <ProgressCaption />
          </View>
        </Touchable>
        <IconButton
          icon="close"
          color="muted"
          label={t('hideProgress')}
          onPress={() => setHiddenStatus(status)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.page,
    paddingVertical: 6,
  },
  text: { flex: 1 },
}));
