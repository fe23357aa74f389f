import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from '../i18n/useTranslation.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves with whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => settleRequest(false)}
          actions={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
              />
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('cancel')}
                onPress={() => settleRequest(false)}
              />
            </>
          }
        />
      )}
    </ConfirmationContext>
  );
}
