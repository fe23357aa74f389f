import { useContentState } from '../content/useContent.js';
import { DamagedDataDialog } from './DamagedDataDialog.js';
import { InstallScreen } from './InstallScreen.js';
import { RootNavigator } from './navigation/RootNavigator.js';

/** Screens of the navigator may rely on the catalog being loaded. */
export function AppContent() {
  const hasCatalog = useContentState((state) => state.catalog !== null);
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
