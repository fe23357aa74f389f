import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useContentState } from '../../content/useContent.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

// Sizes are shown to 0.1 MB, so a finer change would render nothing new.
const DISPLAY_STEP_BYTES = 100_000;

/** Returns the local URI of a media key, or null until its file is downloaded and verified. */
export function useMediaUri(key) {
  const { mediaPack } = useRuntime();
  return useStore(mediaPack.store, () => mediaPack.getUri(key));
}

/** Selects from `{ status, downloadedBytes, totalBytes }`; see `createMediaPack`. */
export function useMediaPackState(selector) {
  return useStore(useRuntime().mediaPack.store, selector);
}

/** Returns the size from the host's manifest, or else the published one, or else 0. */
export function useMediaPackBytes() {
  const manifestBytes = useMediaPackState((state) => state.totalBytes);
  const publishedBytes = useContentState((state) => state.catalog?.meta.media_pack_bytes ?? 0);
  return manifestBytes || publishedBytes;
}

/** Renders its caller on every progress tick. `progressText` is null while the size is unknown. */
export function useMediaPackProgress() {
  const { t } = useTranslation('mediaPack');
  const { formatMegabytes } = useLocale();
  const totalBytes = useMediaPackBytes();
  const downloadedBytes = useMediaPackState(
    (state) => state.downloadedBytes - (state.downloadedBytes % DISPLAY_STEP_BYTES),
  );
  const sizes = { done: formatMegabytes(downloadedBytes), total: formatMegabytes(totalBytes) };
  return {
    totalBytes,
    remainingBytes: Math.max(totalBytes - downloadedBytes, DISPLAY_STEP_BYTES),
    progress: totalBytes > 0 ? downloadedBytes / totalBytes : 0,
    progressText: totalBytes > 0 ? t('progress', sizes) : null,
  };
}

/** Returns a function that runs 'download', 'pause', 'redownload' or 'remove'. A failure shows a toast. */
export function useMediaPackCommand() {
  const { mediaPack } = useRuntime();
  return useMutation({ mutationFn: (commandName) => mediaPack[commandName]() }).mutate;
}
