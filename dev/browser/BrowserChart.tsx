import 'maplibre-gl/dist/maplibre-gl.css';

import * as maplibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type ChartAssets, getChartAssets } from './chartAssetCache';
import { HIT_SLOP } from '../../src/map/constants';
import { clampToChart, clampZoom } from '../../src/map/geometry';
import type { CameraTarget, ChartViewProps } from '../../src/services/chart';

function moveCamera(map: maplibre.Map, target: CameraTarget, duration: number): void {
  const { padding = { top: 0, right: 0, bottom: 0, left: 0 } } = target;
  if ('bounds' in target) {
    map.fitBounds(target.bounds, { padding, duration, linear: true });
    return;
  }
  // An offset, because maplibre-gl would keep `padding` and add it to the next `fitBounds`.
  const offset: [number, number] = [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2];
  const center = 'center' in target ? target.center : map.getCenter();
  map.easeTo({ center, zoom: target.zoom ?? map.getZoom(), offset, duration });
}

/** The `ChartView` of the browser entry point: maplibre-gl in place of MapLibre Native. */
export function BrowserChart({
  buildStyle,
  overlays,
  initialCameraTarget,
  cameraTarget,
  cameraAnimationMs,
  onPress,
  onCameraIdle,
  onError,
}: ChartViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [assets, setAssets] = useState<ChartAssets>();
  const [loadedMap, setLoadedMap] = useState<maplibre.Map>();

  const loadAssets = useEffectEvent(() => getChartAssets().then(setAssets, onError));
  useEffect(() => {
    void loadAssets();
  }, []);

  const createMap = useEffectEvent((container: HTMLElement, { urls, images }: ChartAssets) => {
    const map = new maplibre.Map({
      container,
      // The two libraries type their styles with different versions of the specification package.
      style: buildStyle(urls) as maplibre.StyleSpecification,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      // As on phones, the bounds limit the camera's centre and not the whole viewport.
      transformConstrain: (center, zoom) => ({
        center: new maplibre.LngLat(...clampToChart(center.toArray())),
        zoom: clampZoom(zoom),
      }),
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    moveCamera(map, initialCameraTarget, 0);
    map.on('style.load', () => {
      for (const { name, bitmap } of images) map.addImage(name, bitmap);
      for (const { id, data, layers } of overlays) {
        map.addSource(id, { type: 'geojson', data });
        for (const { beforeId, ...layer } of layers) map.addLayer(layer as maplibre.LayerSpecification, beforeId);
      }
      setLoadedMap(map);
    });
    return map;
  });

  const handleClick = useEffectEvent(({ target: map, point: { x, y }, lngLat }: maplibre.MapMouseEvent) => {
    const pressableIds = overlays.filter(({ isPressable }) => isPressable).map(({ id }) => id);
    const features = map.queryRenderedFeatures([
      [x - HIT_SLOP, y - HIT_SLOP],
      [x + HIT_SLOP, y + HIT_SLOP],
    ]);
    onPress({ lngLat: lngLat.toArray(), features: features.filter(({ source }) => pressableIds.includes(source)) });
  });

  const handleMoveEnd = useEffectEvent((map: maplibre.Map) =>
    onCameraIdle({ center: map.getCenter().toArray(), zoom: map.getZoom() }),
  );

  useEffect(() => {
    if (!assets || !containerRef.current) return undefined;
    const map = createMap(containerRef.current, assets);
    map.on('click', (event) => handleClick(event));
    map.on('moveend', () => handleMoveEnd(map));
    return () => map.remove();
  }, [assets]);

  useEffect(() => {
    for (const { id, data } of overlays) void loadedMap?.getSource<maplibre.GeoJSONSource>(id)?.setData(data);
  }, [loadedMap, overlays]);

  useEffect(() => {
    if (loadedMap) moveCamera(loadedMap, cameraTarget, cameraAnimationMs);
  }, [loadedMap, cameraTarget, cameraAnimationMs]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
