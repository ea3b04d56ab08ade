import { DirectionRow } from './DirectionRow';
import { FavoriteFallback } from './FavoriteFallback';
import type { DirectionSummary } from './useDirectionSummaries';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { LikelyBoatRow } from '../odds/LikelyBoatRow';
import { useFirstLikelyPlan } from '../odds/useFirstLikelyPlan';

/** A favourite direction with the first sailing that the rider is likely to make. */
export function FavoriteCard({ summary, now }: { summary: DirectionSummary; now: Date }) {
  const { likely, results } = useFirstLikelyPlan(summary.upcoming, summary.schedule, now);
  const firstResult = results.find(({ plan }) => plan.state !== 'noCars');
  return (
    <Card flush>
      <DirectionRow summary={summary} now={now} />
      {firstResult && <Divider />}
      {likely ? <LikelyBoatRow result={likely} now={now} /> : firstResult && <FavoriteFallback result={firstResult} />}
    </Card>
  );
}
