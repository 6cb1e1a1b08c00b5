import Supercluster from "supercluster";

import type { Pin } from "@/api/mapPins";
import type { Coordinates } from "@/constants/geography";
import { getDegreesPerPoint, TILE_SIZE } from "@/services/map/projection";
import type { MapBounds, MapViewport } from "@/services/map/types";

const CLUSTER_RADIUS = 56;
// Pins that still overlap at this zoom are about 25 m apart at most, and are listed instead.
const MAX_CLUSTER_ZOOM = 18;
// A phone's map settles slightly off the requested zoom.
const ZOOM_TOLERANCE = 0.2;
// A marker is still partly visible when its coordinate is this many points outside the map.
const MARKER_OVERHANG = 16;
const GRID_CELL_SIZE = 128;

export type ClusterIndex = Supercluster<{ pin: Pin }, { hasOffers: boolean }>;

export interface Cluster {
  clusterId: number;
  coordinates: Coordinates;
  pinCount: number;
  hasOffers: boolean;
}

function getZoomLevel({ zoom }: MapViewport): number {
  return Math.min(Math.floor(zoom + ZOOM_TOLERANCE), MAX_CLUSTER_ZOOM);
}

function isInView({ lat, lng }: Coordinates, viewport: MapViewport, margin = 0): boolean {
  const { south, west, north, east } = viewport.bounds;
  const degreesPerPoint = getDegreesPerPoint(viewport);
  const latitudeExcess = Math.max(south - lat, lat - north);
  const longitudeExcess = Math.max(west - lng, lng - east);
  return latitudeExcess <= margin * degreesPerPoint.lat && longitudeExcess <= margin * degreesPerPoint.lng;
}

/**
 * Returns the area whose pins `viewport` needs. It snaps to a grid, so that a small pan reuses the last response, and
 * has a margin of one cell, so that a cluster at the edge counts the pins just outside.
 */
export function getRequestBounds(viewport: MapViewport): MapBounds {
  const { south, west, north, east } = viewport.bounds;
  const cell = GRID_CELL_SIZE * getDegreesPerPoint({ ...viewport, zoom: getZoomLevel(viewport) }).lng;
  return {
    south: Math.max((Math.floor(south / cell) - 1) * cell, -90),
    west: Math.max((Math.floor(west / cell) - 1) * cell, -180),
    north: Math.min((Math.ceil(north / cell) + 1) * cell, 90),
    east: Math.min((Math.ceil(east / cell) + 1) * cell, 180),
  };
}

export function buildClusterIndex(pins: Pin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ pin }) => ({ hasOffers: pin.offers.length > 0 }),
    reduce: (cluster, member) => {
      cluster.hasOffers ||= member.hasOffers;
    },
  });
  // Clustering depends on the input order, which the server does not define.
  const sortedPins = [...pins].sort((a, b) => (a.id < b.id ? -1 : 1));
  return index.load(
    sortedPins.map((pin) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );
}

export function listVisibleItems(index: ClusterIndex, viewport: MapViewport): { pins: Pin[]; clusters: Cluster[] } {
  const { south, west, north, east } = getRequestBounds(viewport);
  const pins = [];
  const clusters = [];
  for (const { geometry, properties } of index.getClusters([west, south, east, north], getZoomLevel(viewport))) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const isVisible = isInView({ lat, lng }, viewport, MARKER_OVERHANG);
    if ("pin" in properties) {
      if (isVisible) pins.push(properties.pin);
      continue;
    }
    const { cluster_id: clusterId, point_count: pinCount, hasOffers } = properties;
    // A cluster whose centre is out of view moves onto one of its pins in view, which would otherwise be missing.
    const coordinates = isVisible
      ? { lat, lng }
      : listClusterPins(index, { clusterId }).find((pin) => isInView(pin, viewport));
    if (coordinates) clusters.push({ clusterId, coordinates, pinCount, hasOffers });
  }
  return { pins, clusters };
}

/** Returns the zoom at which `cluster` splits, or null when its pins overlap at every zoom. */
export function getExpansionZoom(index: ClusterIndex, cluster: Cluster): number | null {
  const zoom = index.getClusterExpansionZoom(cluster.clusterId);
  return zoom > MAX_CLUSTER_ZOOM ? null : zoom;
}

export function listClusterPins(index: ClusterIndex, cluster: Pick<Cluster, "clusterId">): Pin[] {
  return index.getLeaves(cluster.clusterId, Infinity).map((feature) => feature.properties.pin);
}
