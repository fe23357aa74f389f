import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

function reportFailure(error) {
  console.warn('Haptic feedback failed.', error);
}

function playNotification(feedbackType) {
  notificationAsync(feedbackType).catch(reportFailure);
}

export const haptics = {
  playSelection() {
    selectionAsync().catch(reportFailure);
  },
  playSuccess: () => playNotification(NotificationFeedbackType.Success),
  playWarning: () => playNotification(NotificationFeedbackType.Warning),
  playError: () => playNotification(NotificationFeedbackType.Error),
};
