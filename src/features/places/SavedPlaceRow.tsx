import type { Place } from '@dockward/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceNameSheet } from './PlaceNameSheet';
import { describePosition } from './placeText';
import { useI18n } from '../../hooks/useI18n';
import { useStartPoint } from '../../hooks/useStartPoint';
import { deletePlace, renamePlace, usePlacesStore } from '../../store/places';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { FactRow } from '../../ui/FactRow';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** A saved place, with the buttons and sheets that rename and delete it. */
export function SavedPlaceRow({ place }: { place: Place }) {
  const { t } = useI18n();
  const places = usePlacesStore((state) => state.places);
  const isStart = useStartPoint()?.place?.id === place.id;
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = place.label;

  function saveName(newName: string) {
    renamePlace(place.id, newName);
    closeSheet();
  }

  return (
    <Row style={styles.row}>
      <Column fill>
        <Row wrap>
          <Text variant="strong">{name}</Text>
          {isStart && <Badge tone="accent" label={t('places.start.title')} />}
        </Row>
        <Text variant="caption" color="muted">
          {describePosition(place)}
        </Text>
      </Column>
      <IconButton icon="edit" label={t('places.list.rename', { name })} onPress={() => setOpenSheet('rename')} />
      <IconButton
        icon="delete-outline"
        color="muted"
        label={t('places.list.delete', { name })}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'rename' && (
        <PlaceNameSheet
          title={t('places.name.renameTitle')}
          saveLabel={t('common.save')}
          initialName={name}
          takenNames={places.filter(({ id }) => id !== place.id).map(({ label }) => label)}
          autoFocus
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <Sheet title={t('places.delete.question')} onClose={closeSheet}>
          <FactRow icon="place" title={name} detail={describePosition(place)} />
          <Text>{t('places.delete.body')}</Text>
          <Button
            variant="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => deletePlace(place.id)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
