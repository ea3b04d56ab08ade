import { terminalById } from '@dockward/core';

import { CameraStrip } from './CameraStrip';
import { useCameras } from './useCameras';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { Button } from '../../ui/Button';
import { InlineNote } from '../../ui/InlineNote';
import { PanelError } from '../../ui/PanelError';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';

const STRIP_HEIGHT = 180;

/** The camera panel of Sailing Detail. */
export function TerminalCameras({ terminalId }: { terminalId: number }) {
  const { t } = useI18n();
  const { openCameras } = useAppNavigation();
  const feed = useCameras();
  const cameras = feed.data?.cameras.filter((camera) => camera.terminalId === terminalId);

  return (
    <Section title={t('cameras.atTerminal', { terminal: terminalById(terminalId).shortName })}>
      <PanelError title={t('cameras.feedError')} feed={feed} />
      {!cameras && !feed.errorCode && <Skeleton height={STRIP_HEIGHT} />}
      {cameras?.length === 0 && <InlineNote label={t('cameras.empty.body')} />}
      {cameras && cameras.length > 0 && <CameraStrip cameras={cameras} />}
      <Button variant="secondary" icon="videocam" label={t('cameras.open')} onPress={() => openCameras(terminalId)} />
    </Section>
  );
}
