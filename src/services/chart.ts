import type { ComponentType } from 'react';

/** The map renderer: MapLibre Native on a phone. */
export type ChartView = ComponentType<object>;
