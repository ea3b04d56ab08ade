import { ROUTE_FILTERS, type RouteFilter } from './routeFilter';
import { formatGroupName } from './vesselText';
import { useI18n } from '../../hooks/useI18n';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

export function RouteFilterChips({ value, onChange }: { value: RouteFilter; onChange(filter: RouteFilter): void }) {
  const i18n = useI18n();
  return (
    <ChipRow label={i18n.t('fleet.filterLabel')}>
      {ROUTE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={formatGroupName(filter, i18n)}
          checked={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
