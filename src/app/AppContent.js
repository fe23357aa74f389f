import { useContentState } from '../content/useContent.js';
import { WelcomeScreen } from '../onboarding/WelcomeScreen.js';
import { useSetting } from '../shared/settings/useSetting.js';
import { DamagedDataDialog } from './DamagedDataDialog.js';
import { InstallScreen } from './InstallScreen.js';
import { RootNavigator } from './navigation/RootNavigator.js';

/** Screens of the navigator may rely on the catalog being loaded. */
export function AppContent() {
  const hasCatalog = useContentState((state) => state.catalog !== null);
  const hasInstallFailed = useContentState((state) => state.status === 'failed' && !state.catalog);
  const [isOnboarded] = useSetting('isOnboarded');
  if (!isOnboarded && !hasInstallFailed) {
    return <WelcomeScreen />;
  }
  if (!hasCatalog) {
    return <InstallScreen />;
  }
  return (
    <>
      <RootNavigator />
      <DamagedDataDialog />
    </>
  );
}
