import { directionOf, landfall } from '@dockward/core';

import { OddsCard } from './OddsCard';
import { OddsMeter } from './OddsMeter';
import { OppositeDirectionButton } from './OppositeDirectionButton';
import { useI18n } from '../../hooks/useI18n';
import type { PlanResult } from '../../hooks/usePlans';
import { useIsLocating } from '../../hooks/useStartPoint';
import { setTravelMode } from '../../store/trip';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { PanelError } from '../../ui/PanelError';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { NewPlaceButtons } from '../places/NewPlaceButtons';

const ODDS_CARD_HEIGHT = 143;

/** The main card of Sailing Detail, for each plan state. */
export function PlanCard({
  result: { sailing, plan, mode, travel, staleSince },
  now,
}: {
  result: PlanResult;
  now: Date;
}) {
  const { t, formatTime } = useI18n();
  const isLocating = useIsLocating();
  const direction = directionOf(sailing);

  switch (plan.state) {
    case 'planned':
      return <OddsCard plan={plan} staleSince={staleSince} now={now} />;
    case 'travelUnknown':
      return travel.errorCode ? (
        <PanelError title={t(`odds.travelError.${mode}`)} feed={travel} />
      ) : (
        <Skeleton height={ODDS_CARD_HEIGHT} />
      );
    case 'cancelled':
      return (
        <Card>
          <OddsMeter percent={0} label={t('sailings.cancelled')} tone="danger" />
          <Text color="muted">{t('odds.cancelledBody')}</Text>
        </Card>
      );
    case 'noConnection':
      return (
        <Card>
          <OddsMeter percent={0} label={t('odds.noConnection')} tone={staleSince ? 'muted' : 'danger'} />
          <Text color="muted">{t('odds.noConnectionBody')}</Text>
        </Card>
      );
    case 'departed': {
      const body = sailing.leftDock
        ? t('odds.departedAt', {
            time: formatTime(sailing.leftDock),
            terminal: direction.to.shortName,
            arrival: formatTime(landfall(sailing)),
          })
        : t('common.errors.sailing_departed');
      return (
        <Card>
          <EmptyState icon="directions-boat" tone="muted" title={t('sailings.departed')} body={body} />
        </Card>
      );
    }
    case 'noCars':
      return (
        <Card>
          <EmptyState icon="directions-walk" title={t('odds.noCars.title')} body={t('odds.noCars.body')}>
            <Button label={t('odds.noCars.action')} onPress={() => setTravelMode('transit')} />
          </EmptyState>
        </Card>
      );
    case 'needsStart':
      return (
        <Card>
          <EmptyState
            icon={isLocating ? 'location-searching' : 'add-location-alt'}
            title={t(isLocating ? 'odds.locating' : 'odds.needsStart.title')}
            body={t('odds.needsStart.body')}
          >
            <NewPlaceButtons asStart />
          </EmptyState>
        </Card>
      );
    case 'noRoute':
      return (
        <Card>
          <EmptyState
            icon="wrong-location"
            tone="warning"
            title={t('odds.noRoute')}
            body={t(`common.errors.${plan.code}`)}
          >
            {plan.code === 'no_road_route' ? (
              <OppositeDirectionButton direction={direction} />
            ) : (
              <NewPlaceButtons asStart />
            )}
          </EmptyState>
        </Card>
      );
  }
}
