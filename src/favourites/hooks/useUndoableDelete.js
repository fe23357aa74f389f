import { showToast } from '../../shared/components/ToastHost.js';
import { useUserMutation } from '../../shared/database/useUserData.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

/** Returns a mutation that deletes a favourite or note row, and offers to insert it again. */
export function useUndoableDelete({ key, deleteRow, insertRow, message, meta }) {
  const { t } = useTranslation();
  const undoMutation = useUserMutation(key, insertRow);
  return useUserMutation(key, (database, row) => deleteRow(database, row.object_id), {
    meta,
    onSuccess(result, row) {
      showToast({ message, action: { label: t('undo'), onPress: () => undoMutation.mutate(row) } });
    },
  });
}
