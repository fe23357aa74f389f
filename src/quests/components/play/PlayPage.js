import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Footer } from '../../../shared/components/Footer.js';
import { Notice } from '../../../shared/components/Notice.js';
import { isDiskFullError } from '../../../shared/database/database.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useQuestSession } from '../../hooks/useQuestSession.js';

function SaveFailureNotice({ submitError }) {
  const { t } = useTranslation('quests');
  const saveError = useQuestSession((state) => state.saveError);
  const error = submitError ?? saveError;
  const failureKey = submitError ? 'play.answerNotSaved' : 'play.timeNotSaved';
  const message = error && t(isDiskFullError(error) ? 'common:diskFull' : failureKey);
  useAnnouncement(message);
  return message && <Notice tone="danger" message={message} />;
}

/** What lies under the play header: scrolling content, then a failed save and `footer`. */
export function PlayPage({ footer, submitError, children, ...scrollProps }) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {children}
      </ScrollView>
      <Footer>
        <SaveFailureNotice submitError={submitError} />
        {footer}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
  },
});
