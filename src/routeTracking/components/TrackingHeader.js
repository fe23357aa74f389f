import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../shared/components/BackButton.js';
import { Button } from '../../shared/components/Button.js';
import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme/tokens.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { isFinished } from '../utils/sessionState.js';

/** A quest opened from this screen can open it again, so the stack may hold it twice. */
function removeTrackingRoutes(state) {
  const routes = state.routes.filter(({ name }) => name !== 'RouteTracking');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Leaving keeps the session running; only the button at the end stops it. */
export function TrackingHeader({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { routeTracking } = useRuntime();
  const { mutate: discardSession } = useMutation({ mutationFn: routeTracking.discardSession });
  const hasArrived = useRouteTracking(isFinished);

  function confirmStop() {
    return requestConfirmation({
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
      cancelLabel: t('stop.cancel'),
      isDestructive: true,
    });
  }

  async function stopTracking() {
    const hasProgress = routeTracking.store.getState().tracker.progress !== null;
    if (hasArrived || !hasProgress || (await confirmStop())) {
      navigation.dispatch(removeTrackingRoutes);
      discardSession();
    }
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <Text role="heading" variant="strong" numberOfLines={2} style={styles.title}>
        {localize(route.record, route.titleField)}
      </Text>
      <Button
        variant={hasArrived ? 'primary' : 'secondary'}
        label={t(hasArrived ? 'done' : 'stop.label')}
        onPress={stopTracking}
        style={styles.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.gap,
    paddingVertical: 6,
  },
  title: { flex: 1, marginRight: spacing.sm, lineHeight: 20 },
  stop: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.round },
});
