import type { PlaceKind, PlaceMatch } from '@dockward/core';

import { OutsideRegionBanner } from './OutsideRegionBanner';
import { splitMatchLabel } from './placeText';
import type { PlaceSearch } from './usePlaceSearch';
import { useI18n } from '../../hooks/useI18n';
import { joinWithDots } from '../../i18n/join';
import { Banner } from '../../ui/Banner';
import type { IconName } from '../../ui/Icon';
import { InlineNote } from '../../ui/InlineNote';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { PanelError } from '../../ui/PanelError';
import { Section } from '../../ui/Section';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  address: 'place',
  street: 'signpost',
  town: 'location-city',
  postcode: 'markunread-mailbox',
  terminal: 'directions-boat',
  landmark: 'landscape',
  coordinates: 'explore',
};

interface Props {
  text: string;
  search: PlaceSearch;
  onSelect(match: PlaceMatch): void;
}

export function SearchResults({ text, search, onSelect }: Props) {
  const { t } = useI18n();
  const { matches, errorCode } = search;
  const isOnlyHouseNumber = /^[\d\s]*$/.test(text);

  if (errorCode === 'outside_region') return <OutsideRegionBanner />;
  if (errorCode) return <PanelError title={t('places.search.failed')} feed={search} />;
  if (!matches || (matches.length === 0 && (isOnlyHouseNumber || search.isLoading)))
    return <InlineNote label={t('places.search.hint')} />;
  if (matches.length === 0) {
    return (
      <Banner
        tone="muted"
        icon="search-off"
        title={t('places.search.noMatches.title')}
        body={t('places.search.noMatches.body')}
      />
    );
  }

  return (
    <Section title={t('places.search.matchCount', { count: matches.length })}>
      <ListCard>
        {matches.map((match) => {
          const { name, locality } = splitMatchLabel(match);
          const kindText = match.kind !== 'address' && t(`places.search.kinds.${match.kind}`);
          return (
            <ListRow
              key={match.id}
              icon={match.approximate ? 'not-listed-location' : KIND_ICONS[match.kind]}
              title={name}
              detail={joinWithDots(locality, kindText, match.approximate && t('places.search.approximate'))}
              onPress={() => onSelect(match)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
