import { isNearTerminal, type Terminal } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import { useLocationStore } from '../../store/location';
import { Banner } from '../../ui/Banner';

/** Renders only while the device is within 200 m of `terminal`. */
export function NearTerminalBanner({ terminal }: { terminal: Terminal }) {
  const { t } = useI18n();
  const isNear = useLocationStore(({ position }) => position !== null && isNearTerminal(position, terminal));
  if (!isNear) return null;
  return (
    <Banner tone="accent" icon="near-me" title={t('odds.nearTerminal.title')} body={t('odds.nearTerminal.body')} />
  );
}
