import { ROUTES } from '@dockward/core';

import { getCandidateSailings } from '../features/odds/useFirstLikelyPlan';
import { ApproximateLocationBanner } from '../features/places/ApproximateLocationBanner';
import { StartPointRow } from '../features/places/StartPointRow';
import { DirectionRow } from '../features/routes/DirectionRow';
import { FavoriteCard } from '../features/routes/FavoriteCard';
import { pickStatusSchedule } from '../features/routes/statusSchedule';
import { useDirectionSummaries } from '../features/routes/useDirectionSummaries';
import { usePrefetchTomorrow } from '../features/routes/usePrefetchTomorrow';
import { ScheduleErrors } from '../features/sailings/ScheduleErrors';
import { useI18n } from '../hooks/useI18n';
import { useIsWide } from '../hooks/useIsWide';
import { useNow } from '../hooks/useNow';
import { useRefetchTravel } from '../hooks/useRefetchTravel';
import { useTravelMode } from '../hooks/useTravelMode';
import { useConnectionStore } from '../store/connection';
import { useFavoritesStore } from '../store/favorites';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/ListCard';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { TwoColumns } from '../ui/TwoColumns';

export function HomeScreen() {
  const { t } = useI18n();
  const now = useNow();
  const isWide = useIsWide();
  const favorites = useFavoritesStore((state) => state.favorites);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const summaries = useDirectionSummaries(now);
  const mode = useTravelMode();
  const refetchTravel = useRefetchTravel();
  usePrefetchTomorrow();

  const schedules = summaries.map(({ schedule }) => schedule);
  const statusSchedule = pickStatusSchedule(schedules, isOnline);
  const favoriteSummaries = favorites.flatMap((favorite) =>
    summaries.filter(({ direction }) => direction.id === favorite.direction),
  );

  async function refetchAll(): Promise<void> {
    const favoriteSailings = favoriteSummaries.flatMap(({ upcoming }) => getCandidateSailings(upcoming, mode));
    await Promise.all([...schedules.map((schedule) => schedule.refetch()), refetchTravel(favoriteSailings)]);
  }

  const favoritesSection = (
    <Section title={t('routes.favorites')}>
      {favorites.length === 0 && (
        <Banner tone="accent" icon="star-border" title={t('routes.hint.title')} body={t('routes.hint.body')} />
      )}
      {favoriteSummaries.map((summary) => (
        <FavoriteCard key={summary.direction.id} summary={summary} now={now} />
      ))}
      {favorites.length > 0 && (
        <>
          <ApproximateLocationBanner />
          <StartPointRow />
        </>
      )}
    </Section>
  );

  const routeSections = ROUTES.map((route) => (
    <Section key={route.id} title={route.name}>
      <ListCard>
        {summaries
          .filter(({ direction }) => direction.routeId === route.id)
          .map((summary) => (
            <DirectionRow key={summary.direction.id} summary={summary} now={now} />
          ))}
      </ListCard>
    </Section>
  ));

  return (
    <Screen title={t('common.tabs.Routes')} fullWidth={isWide} asOf={statusSchedule?.fetchedAt}>
      <ScrollContent onRefresh={refetchAll}>
        {statusSchedule && <ScheduleErrors schedule={{ ...statusSchedule, refetch: refetchAll }} />}
        <TwoColumns first={favoritesSection} second={routeSections} />
      </ScrollContent>
    </Screen>
  );
}
