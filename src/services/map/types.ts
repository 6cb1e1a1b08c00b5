import type { ReactNode, Ref } from "react";

import type { Coordinates } from "@/constants/geography";

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom with 256 pt tiles: 12 shows a city, 15 a neighbourhood and 17 a street. */
  zoom: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker {
  /** Changes whenever the content does, because Android draws a marker once, as a bitmap. */
  key: string;
  coordinates: Coordinates;
  /** For screen readers. */
  label: string;
  width: number;
  height: number;
  /** The point of the content that sits on `coordinates`. */
  anchor: "center" | "bottom";
  zIndex?: number;
  /** Content that has an image calls `onImageDisplay`, so that the bitmap is drawn again with it. */
  renderContent: (onImageDisplay?: () => void) => ReactNode;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera: (camera: MapCamera) => void;
}

/** The map covers its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Read at mount. Later moves go through `ref`, or through a new `key`. */
  initialCamera: MapCamera;
  markers?: MapMarker[];
  /** Requires the location permission. */
  showsUserLocation?: boolean;
  /** Ignores touches, so that the map can sit in a scrolling form or under a button. */
  isStatic?: boolean;
  /** Called once the map is ready, and whenever it comes to rest after a gesture or `moveCamera`. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Not called for a press on a marker. */
  onPress?: () => void;
}
