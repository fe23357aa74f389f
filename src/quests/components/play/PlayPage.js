import { Footer } from '../../../shared/components/Footer.js';
import { Notice } from '../../../shared/components/Notice.js';
import { ScrollContent } from '../../../shared/components/ScrollContent.js';
import { isDiskFullError } from '../../../shared/database/database.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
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
      <ScrollContent {...scrollProps}>{children}</ScrollContent>
      <Footer>
        <SaveFailureNotice submitError={submitError} />
        {footer}
      </Footer>
    </>
  );
}
