import { NewPlaceButtons } from '../../features/places/NewPlaceButtons';
import { SavedPlaceRow } from '../../features/places/SavedPlaceRow';
import { SaveLocationButton } from '../../features/places/SaveLocationButton';
import { useI18n } from '../../hooks/useI18n';
import { usePlacesStore } from '../../store/places';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';

export function PlacesScreen() {
  const { t } = useI18n();
  const places = usePlacesStore((state) => state.places);
  return (
    <Screen showBack title={t('settings.places')}>
      <ScrollContent>
        {places.length === 0 ? (
          <Card>
            <EmptyState
              icon="add-location-alt"
              title={t('places.list.empty.title')}
              body={t('places.list.empty.body')}
            />
          </Card>
        ) : (
          <ListCard>
            {places.map((place) => (
              <SavedPlaceRow key={place.id} place={place} />
            ))}
          </ListCard>
        )}
        <Section title={t('places.list.add')}>
          <NewPlaceButtons asStart={false} />
          <SaveLocationButton />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
