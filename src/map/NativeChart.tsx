import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceProps,
  Images,
  Layer,
  Map as MapView,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { HULL_IMAGES } from './chartAssets';
import { CAMERA_ZOOM, CHART_BOUNDS, HIT_SLOP } from './constants';
import { resolveAssetUrls } from './resolveAssetUrls';
import type { ChartViewProps } from '../services/chart';

const STYLE_IMAGES = Object.fromEntries(Object.entries(HULL_IMAGES).map(([name, source]) => [name, { source }]));
const HITBOX = { top: HIT_SLOP, right: HIT_SLOP, bottom: HIT_SLOP, left: HIT_SLOP };

/** The `ChartView` of the phone app. */
export function NativeChart({
  buildStyle,
  overlays,
  initialCameraTarget,
  cameraTarget,
  cameraAnimationMs,
  onPress,
  onCameraIdle,
  onError,
}: ChartViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [style, setStyle] = useState<StyleSpecification>();
  const [isLoaded, setIsLoaded] = useState(false);

  const loadStyle = useEffectEvent(() => resolveAssetUrls().then((urls) => setStyle(buildStyle(urls)), onError));
  useEffect(() => {
    void loadStyle();
  }, []);

  // The native camera rejects or drops a stop that is sent before the map has loaded.
  useEffect(() => {
    if (isLoaded) void cameraRef.current?.setStop({ ...cameraTarget, duration: cameraAnimationMs, easing: 'ease' });
  }, [isLoaded, cameraTarget, cameraAnimationMs]);

  const handleOverlayPress: GeoJSONSourceProps['onPress'] = (event) => {
    // The event would otherwise bubble to the map's own `onPress`.
    event.stopPropagation();
    onPress({ lngLat: event.nativeEvent.lngLat, features: event.nativeEvent.features });
  };

  if (!style) return null;
  return (
    <MapView
      mapStyle={style}
      // A SurfaceView, the default, ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lngLat, features: [] })}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        // Before it has loaded, the map also reports its default camera.
        if (isLoaded) onCameraIdle({ center, zoom });
      }}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCameraTarget}
        minZoom={CAMERA_ZOOM.min}
        maxZoom={CAMERA_ZOOM.max}
        maxBounds={CHART_BOUNDS}
      />
      <Images images={STYLE_IMAGES} />
      {overlays.map(({ id, data, layers, isPressable }) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          hitbox={HITBOX}
          onPress={isPressable ? handleOverlayPress : undefined}
        >
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </MapView>
  );
}
