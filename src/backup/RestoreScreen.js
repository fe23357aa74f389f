import { ErrorStep, IntroductionStep, PreviewStep, ResultStep } from './components/RestoreSteps.js';
import { useRestore } from './hooks/useRestore.js';

export function RestoreScreen() {
  const { pickMutation, previewMutation, restoreMutation } = useRestore();
  const pickerProps = {
    isBusy: pickMutation.isPending || previewMutation.isPending,
    onPickFile: () => pickMutation.mutate(),
  };

  if (restoreMutation.isSuccess) {
    return <ResultStep summary={restoreMutation.data} />;
  }
  if (previewMutation.isSuccess) {
    return (
      <PreviewStep
        preview={previewMutation.data}
        restoreMutation={restoreMutation}
        {...pickerProps}
      />
    );
  }
  if (previewMutation.isError) {
    return <ErrorStep error={previewMutation.error} {...pickerProps} />;
  }
  return <IntroductionStep {...pickerProps} />;
}
