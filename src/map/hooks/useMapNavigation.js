import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Applies the route params `poiId` and `trailId`, and Android's back button, to the session. */
export function useMapNavigation({ showPoi, showTrail, goBack }) {
  const navigation = useNavigation();
  const { poiId, trailId } = useRoute().params ?? {};

  useEffect(() => {
    if (!poiId && !trailId) return;
    if (trailId) showTrail(trailId);
    if (poiId) showPoi(poiId);
    // Cleared so that the same request works a second time.
    navigation.setParams({ poiId: undefined, trailId: undefined });
  }, [navigation, poiId, trailId, showPoi, showTrail]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', goBack);
      return () => subscription.remove();
    }, [goBack]),
  );
}
