import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls once its activity is gone.
function reportFailure(error) {
  console.warn('Changing the keep-awake state failed.', error);
}

export const keepAwake = {
  activate(tag) {
    activateKeepAwakeAsync(tag).catch(reportFailure);
  },
  deactivate(tag) {
    deactivateKeepAwake(tag).catch(reportFailure);
  },
};
