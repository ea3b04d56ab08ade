import { join } from 'node:path';

/** Sent with every request. `use_ferry: 0` would only discourage ferries. */
export const DRIVING_OPTIONS = { costing: 'auto', costing_options: { auto: { exclude_ferries: true } } };

/** The tiles of one import, as a tar file. Valhalla memory-maps it, so its worker threads share one copy. */
export function getArchivePath(versionDirectory: string): string {
  return join(versionDirectory, 'tiles.tar');
}

/** Valhalla's own config generator needs Python, so both configs are written out here. */
export function createBuilderConfig(tileDirectory: string) {
  return {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: tileDirectory,
      include_bicycle: false,
      include_pedestrian: false,
      // With this on and no admin database, the builder assumes left-hand traffic.
      data_processing: { use_admin_db: false },
    },
  };
}

/** Valhalla requires the `pedestrian`, `isochrone`, `skadi` and `mvt` keys even though these actions ignore them. */
export function createRouterConfig(versionDirectory: string) {
  return {
    // Valhalla's log lines can contain coordinates.
    logging: { type: '' },
    mjolnir: { tile_extract: getArchivePath(versionDirectory) },
    loki: {
      actions: ['route', 'locate', 'trace_attributes'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 35_000,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { max_reserved_labels_count_astar: 100_000, max_reserved_labels_count_bidir_astar: 100_000 },
    meili: {
      mode: 'auto',
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 20_000,
        interpolation_distance: 10,
        search_radius: 50,
        geometry: false,
        route: true,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 64 },
    },
    service_limits: {
      // Permits `exclude_ferries`.
      allow_hard_exclusions: true,
      auto: { max_distance: 1_000_000, max_locations: 2, max_matrix_distance: 0, max_matrix_location_pairs: 0 },
      pedestrian: {
        max_distance: 0,
        max_locations: 0,
        max_matrix_distance: 0,
        max_matrix_location_pairs: 0,
        min_multimodal_walking_distance: 0,
        max_multimodal_walking_distance: 0,
      },
      isochrone: { max_contours: 0, max_time_contour: 0, max_distance: 0, max_locations: 0, max_distance_contour: 0 },
      trace: {
        max_distance: 2_000_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 100_000,
        max_alternates: 1,
        max_alternates_shape: 0,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      max_alternates: 0,
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_radius: 200,
      max_reachability: 100,
    },
  };
}
