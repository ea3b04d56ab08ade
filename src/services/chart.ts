import type { LayerSpecification, LngLat, LngLatBounds, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

export type { LngLat };

/** West, south, east and north, in degrees. */
export type Bounds = LngLatBounds;

/** Insets from the edges of the view, in points. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraPosition {
  center: LngLat;
  zoom: number;
}

/** Where to move the camera. An omitted `center` or `zoom` keeps its current value. */
export type CameraTarget = { padding?: Padding } & (
  { bounds: Bounds } | { center: LngLat; zoom?: number } | { zoom: number }
);

/** A GeoJSON source drawn over the base style. Only `data` may change while the view is mounted. */
export interface ChartOverlay {
  id: string;
  data: FeatureCollection;
  /** Each is inserted beneath `beforeId`, or on top without one. */
  layers: (LayerSpecification & { beforeId?: string })[];
  /** Whether `onPress` reports its features. */
  isPressable?: boolean;
}

export interface ChartAssetUrls {
  /** The `url` of the vector source. */
  tiles: string;
  /** The style's `glyphs` template. */
  glyphs: string;
}

export interface ChartPressEvent {
  lngLat: LngLat;
  /** The features of pressable overlays at the tap. */
  features: Feature[];
}

export interface ChartViewProps {
  /** Builds the base style. To change the style, remount the view. */
  buildStyle(urls: ChartAssetUrls): StyleSpecification;
  overlays: ChartOverlay[];
  /** Read on mount only. */
  initialCameraTarget: CameraTarget;
  /** The camera moves whenever this is a new object. */
  cameraTarget: CameraTarget;
  cameraAnimationMs: number;
  onPress(event: ChartPressEvent): void;
  /** Called when the camera stops moving. */
  onCameraIdle(position: CameraPosition): void;
  /** Called when the bundled assets or the style cannot be loaded. */
  onError(): void;
}

/** The chart renderer: MapLibre Native on a phone. */
export type ChartView = ComponentType<ChartViewProps>;
