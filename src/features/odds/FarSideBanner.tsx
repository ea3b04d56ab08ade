import type { Direction } from '@dockward/core';

import { OppositeDirectionButton } from './OppositeDirectionButton';
import { isFarSide } from './planText';
import { useI18n } from '../../hooks/useI18n';
import type { TravelReply } from '../../store/travel';
import { Banner } from '../../ui/Banner';

/** Renders only if `travel` is a drive from the opposite side of the water. */
export function FarSideBanner({ travel, direction }: { travel?: TravelReply; direction: Direction }) {
  const { t } = useI18n();
  if (!isFarSide(travel)) return null;
  return (
    <Banner
      tone="warning"
      icon="u-turn-left"
      title={t('odds.farSide.title')}
      body={t('odds.farSide.body', { terminal: direction.from.shortName })}
      action={<OppositeDirectionButton direction={direction} />}
    />
  );
}
