import { MAX_LEAD_MIN } from '@dockward/core';
import type { PropsWithChildren } from 'react';

import { AlertPreview } from './AlertPreview';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import { PermissionBanner } from './PermissionBanner';
import { type ReminderFormOptions, useReminderForm } from './useReminderForm';
import { useI18n } from '../../hooks/useI18n';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { InlineNote } from '../../ui/InlineNote';
import { MinutesSlider } from '../../ui/MinutesSlider';
import { RadioSection } from '../../ui/RadioSection';
import { Sheet } from '../../ui/Sheet';
import { TravelModeControl } from '../sailings/TravelModeControl';

interface Props extends ReminderFormOptions {
  title: string;
  onClose(): void;
  onSaved?(): void;
}

/** The form that arms or edits a reminder. `children` are further buttons. */
export function ReminderSheet({ title, onClose, onSaved, children, ...options }: PropsWithChildren<Props>) {
  const { t } = useI18n();
  const form = useReminderForm(options);
  const { start, failure } = form;
  const { reminder } = options;
  const isEditing = reminder !== undefined;

  async function submitAndClose() {
    if (!(await form.submitForm())) return;
    onClose();
    onSaved?.();
  }

  // Closing during a request would hide its refusal, and the rider would believe that the reminder is armed.
  function closeUnlessSubmitting() {
    if (!form.isSubmitting) onClose();
  }

  return (
    <Sheet title={title} onClose={closeUnlessSubmitting}>
      <Card>
        <MinutesSlider label={t('reminders.lead')} value={form.leadMin} max={MAX_LEAD_MIN} onChange={form.setLeadMin} />
        {start && (
          <AlertPreview
            sailingId={options.sailingId}
            notices={reminder?.notices ?? []}
            isNewTrip={form.isNewTrip}
            mode={form.mode}
            origin={start.origin}
            transitOption={form.transitOption}
            leadMin={form.leadMin}
          />
        )}
      </Card>
      {start ? (
        <RadioSection
          title={t('reminders.start.title')}
          options={form.startOptions}
          value={start.value}
          onChange={form.setStartValue}
        />
      ) : (
        <Banner
          tone="warning"
          icon="place"
          title={t('reminders.start.missing')}
          body={t('reminders.start.missingHint')}
        />
      )}
      {start?.placeId === null && <InlineNote label={t('reminders.start.positionHint')} />}
      {isEditing && <TravelModeControl value={form.mode} onChange={form.setMode} />}
      <ExactAlarmBanner />
      {failure === 'denied' && <PermissionBanner />}
      {failure && failure !== 'denied' && (
        <Banner
          tone="danger"
          icon="error-outline"
          title={t(isEditing ? 'reminders.notSaved' : 'reminders.notArmed')}
          body={t(`common.errors.${failure}`)}
        />
      )}
      <Button
        icon={isEditing ? undefined : 'notifications-active'}
        label={t(isEditing ? 'common.save' : 'reminders.confirmArm')}
        busy={form.isSubmitting}
        disabled={!start}
        onPress={submitAndClose}
      />
      {children}
    </Sheet>
  );
}
