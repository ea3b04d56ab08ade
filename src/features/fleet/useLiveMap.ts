import type { Vessel, VesselsReply } from '@dockward/core';
import { useMemo, useState } from 'react';

import { pickVessel } from './pickVessel';
import { filterVessels, getFilterBounds, type RouteFilter } from './routeFilter';
import { useCameraPadding } from './useCameraPadding';
import { useFleet } from './useFleet';
import type { Feed } from '../../hooks/useFeed';
import { useNow } from '../../hooks/useNow';
import { clampToChart, toLngLat, toPoint } from '../../map/geometry';
import { type CameraController, useCamera } from '../../map/useCamera';
import type { ChartPressEvent } from '../../services/chart';

const VESSEL_ZOOM = 11;

export interface LiveMap {
  feed: Feed<VesselsReply>;
  now: Date;
  camera: CameraController;
  filter: RouteFilter;
  /** The vessels that pass `filter`. */
  vessels: Vessel[];
  selectedVessel: Vessel | undefined;
  /** Whether the fleet list's sheet is open. Wide screens always show the list. */
  isListOpen: boolean;
  setIsListOpen(isOpen: boolean): void;
  /** Applies `filter` and frames its routes. */
  applyFilter(filter: RouteFilter): void;
  /** Selects `vessel` and zooms to it, clearing a filter that would hide it. */
  focusVessel(vessel: Vessel): void;
  clearSelection(): void;
  handleChartPress(event: ChartPressEvent): void;
}

/** The state and actions of the Live Map screen. */
export function useLiveMap(): LiveMap {
  const feed = useFleet();
  const now = useNow();
  const padding = useCameraPadding();
  const camera = useCamera({ bounds: getFilterBounds('all'), padding: padding.route });
  const [filter, setFilter] = useState<RouteFilter>('all');
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const vessels = useMemo(() => filterVessels(feed.data?.vessels ?? [], filter), [feed.data, filter]);

  function getVesselTarget(vessel: Vessel) {
    return { center: clampToChart(toLngLat(vessel)), padding: padding.vessel };
  }

  return {
    feed,
    now,
    camera,
    filter,
    vessels,
    selectedVessel: vessels.find(({ id }) => id === selectedId),
    isListOpen,
    setIsListOpen,
    applyFilter(nextFilter) {
      setFilter(nextFilter);
      setSelectedId(null);
      camera.moveTo({ bounds: getFilterBounds(nextFilter), padding: padding.route });
    },
    focusVessel(vessel) {
      if (!vessels.some(({ id }) => id === vessel.id)) setFilter('all');
      setSelectedId(vessel.id);
      setIsListOpen(false);
      camera.moveTo({ ...getVesselTarget(vessel), zoom: VESSEL_ZOOM });
    },
    clearSelection: () => setSelectedId(null),
    handleChartPress({ lngLat, features }) {
      const candidates = vessels.filter(({ id }) => features.some(({ properties }) => properties?.vesselId === id));
      const vessel = pickVessel(candidates, toPoint(lngLat), selectedId);
      setSelectedId(vessel?.id ?? null);
      if (vessel) camera.moveTo(getVesselTarget(vessel));
    },
  };
}
