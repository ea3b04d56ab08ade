import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';

interface Props {
  /** Makes the new place the start point once it is saved. */
  asStart: boolean;
  /** Called before navigating. A sheet closes itself here, or it would cover the new screen. */
  onNavigate?(): void;
}

export function NewPlaceButtons({ asStart, onNavigate }: Props) {
  const { t } = useI18n();
  const { openAddressSearch, openMapPicker } = useAppNavigation();

  function navigateWith(openScreen: (asStart: boolean) => void) {
    onNavigate?.();
    openScreen(asStart);
  }

  return (
    <Column gap="sm">
      <Button icon="search" label={t('places.typeAddress')} onPress={() => navigateWith(openAddressSearch)} />
      <Button
        variant="secondary"
        icon="map"
        label={t('places.pickOnMap')}
        onPress={() => navigateWith(openMapPicker)}
      />
    </Column>
  );
}
