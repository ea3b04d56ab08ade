import { StyleSheet } from 'react-native';

import { CameraTile } from './CameraTile';
import type { GridRow } from './gridRows';
import { spacing } from '../../theme/tokens';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

interface Props {
  row: GridRow;
  isVisible: boolean;
  now: Date;
  onOpen(cameraId: string): void;
}

export function CameraRow({ row: { heading, cameras, emptyCellCount }, ...tileProps }: Props) {
  const cells = (
    <Row style={styles.cells}>
      {cameras.map((camera) => (
        <CameraTile key={camera.id} camera={camera} {...tileProps} />
      ))}
      {Array.from({ length: emptyCellCount }, (_, index) => (
        <Column key={index} fill />
      ))}
    </Row>
  );
  return heading ? <Section title={heading}>{cells}</Section> : cells;
}

const styles = StyleSheet.create({ cells: { alignItems: 'stretch', marginBottom: spacing.sm } });
