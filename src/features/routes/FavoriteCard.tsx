import { DirectionRow } from './DirectionRow';
import { FavoriteFallback } from './FavoriteFallback';
import type { DirectionSummary } from './useDirectionSummaries';
import { useI18n } from '../../hooks/useI18n';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { LikelyBoatRow } from '../odds/LikelyBoatRow';
import { isFarSide } from '../odds/planText';
import { useFirstLikelyPlan } from '../odds/useFirstLikelyPlan';

/** A favourite direction with the first sailing that the rider is likely to make. */
export function FavoriteCard({ summary, now }: { summary: DirectionSummary; now: Date }) {
  const { t } = useI18n();
  const { likely, unknown, results } = useFirstLikelyPlan(summary.upcoming, summary.schedule, now);
  const result = likely ?? unknown ?? results.find(({ plan }) => plan.state !== 'noCars');
  const warning = isFarSide(result?.travel.data) ? t('odds.farSide.short') : undefined;
  return (
    <Card flush>
      <DirectionRow summary={summary} now={now} />
      {result && <Divider />}
      {likely ? (
        <LikelyBoatRow result={likely} now={now} warning={warning} />
      ) : (
        result && <FavoriteFallback result={result} warning={warning} />
      )}
    </Card>
  );
}
