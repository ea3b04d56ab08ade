import { useState } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { type ApiErrorCode, getErrorCode } from '../../services/apiClient';
import { resetStores } from '../../store/persisted';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useEraseReminders } from '../reminders/useEraseReminders';

/** Confirms, then erases this install's data. The server goes first, since its request needs the stored secret. */
export function EraseDataSheet({ onClose }: { onClose(): void }) {
  const { t } = useI18n();
  const eraseReminders = useEraseReminders();
  const [isErasing, setIsErasing] = useState(false);
  const [errorCode, setErrorCode] = useState<ApiErrorCode>();

  async function eraseData() {
    setIsErasing(true);
    try {
      await eraseReminders();
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setIsErasing(false);
      return;
    }
    onClose();
    resetStores('cache', 'userData');
  }

  return (
    <Sheet title={t('settings.erase.question')} onClose={onClose}>
      <Text>{t('settings.erase.body')}</Text>
      {errorCode && (
        <Banner
          tone="danger"
          icon="error-outline"
          title={t('settings.erase.failed')}
          body={t(`common.errors.${errorCode}`)}
        />
      )}
      <Button
        variant="danger"
        icon="delete-forever"
        label={t('settings.erase.confirm')}
        busy={isErasing}
        onPress={eraseData}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
