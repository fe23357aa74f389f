import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { previewBackup, restoreBackup } from '../services/backupActions.js';

const MUTATION_META = { hasInlineError: true };

/** The two steps of a restore. A cancelled picker leaves the current preview as it is. */
export function useRestore() {
  const runtime = useRuntime();
  const previewMutation = useMutation({
    mutationFn: (file) => previewBackup(runtime, file),
    meta: MUTATION_META,
  });
  const restoreMutation = useMutation({
    mutationFn: () => restoreBackup(runtime, previewMutation.data.records),
    meta: MUTATION_META,
  });
  const pickMutation = useMutation({
    mutationFn: () => runtime.services.filePicker.pickFile(),
    onSuccess(file) {
      if (file) {
        restoreMutation.reset();
        previewMutation.mutate(file);
      }
    },
  });
  return { pickMutation, previewMutation, restoreMutation };
}
