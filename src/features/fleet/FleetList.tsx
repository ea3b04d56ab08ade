import { groupVessels } from './routeFilter';
import type { LiveMap } from './useLiveMap';
import { VesselRow } from './VesselRow';
import { formatGroupName } from './vesselText';
import { useI18n } from '../../hooks/useI18n';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';

/** The vessels on the chart, grouped by route. It is the chart's equivalent for screen readers, and its legend. */
export function FleetList({ map }: { map: LiveMap }) {
  const i18n = useI18n();
  const { feed, vessels, selectedVessel, now } = map;
  if (!feed.data && !feed.errorCode) return <Skeleton height={60} count={4} />;
  if (vessels.length === 0) {
    return (
      <EmptyState
        icon="directions-boat"
        title={i18n.t('fleet.list.emptyTitle')}
        body={i18n.t('fleet.list.emptyBody')}
      />
    );
  }
  return groupVessels(vessels).map((group) => (
    <Section key={group.id} title={formatGroupName(group.id, i18n)}>
      <ListCard>
        {group.vessels.map((vessel) => (
          <VesselRow
            key={vessel.id}
            vessel={vessel}
            now={now}
            isSelected={vessel === selectedVessel}
            onPress={() => map.focusVessel(vessel)}
          />
        ))}
      </ListCard>
    </Section>
  ));
}
