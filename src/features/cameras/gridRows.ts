import type { Camera, Terminal } from '@dockward/core';

const TWO_COLUMN_MIN_WIDTH = 340;
const THREE_COLUMN_MIN_WIDTH = 700;

export interface GridRow {
  key: string;
  /** The terminal name, on the first row of its group. */
  heading: string | null;
  cameras: Camera[];
  emptyCellCount: number;
}

export function getColumnCount({ width, fontScale }: { width: number; fontScale: number }): number {
  const scaledWidth = width / fontScale;
  if (scaledWidth >= THREE_COLUMN_MIN_WIDTH) return 3;
  return scaledWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

function createTerminalRows(terminal: Terminal, cameras: Camera[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  const remaining = cameras.filter(({ terminalId }) => terminalId === terminal.id);
  while (remaining.length > 0) {
    // In two columns, the first of an odd number of cameras spans the row, so the group has no empty cell.
    const cellCount = columnCount === 2 && remaining.length % 2 === 1 ? 1 : columnCount;
    const rowCameras = remaining.splice(0, cellCount);
    rows.push({
      key: `${terminal.id}-${rows.length}`,
      heading: rows.length === 0 ? terminal.name : null,
      cameras: rowCameras,
      emptyCellCount: cellCount - rowCameras.length,
    });
  }
  return rows;
}

/** Groups `cameras` in the order of `terminals`. Cameras of other terminals are omitted. */
export function createGridRows(terminals: Terminal[], cameras: Camera[], columnCount: number): GridRow[] {
  return terminals.flatMap((terminal) => createTerminalRows(terminal, cameras, columnCount));
}
