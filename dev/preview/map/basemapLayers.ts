import type { FeatureCollection } from "geojson";
import * as Leaflet from "leaflet";

import type { ColorName, Colors } from "@/constants/colors";
import { TILE_SIZE } from "@/services/map/projection";

import { buildCityShapes, CITY_ZOOM } from "./schematicCity";

// In drawing order.
const COLOR_BY_LAYER: Record<string, ColorName> = {
  park: "mapPark",
  square: "mapRoad",
  road: "mapRoad",
  water: "mapWater",
  waterway: "mapWater",
  bridge: "mapRoad",
};
const LINE_WIDTH_BY_KIND: Record<string, number> = { motorway: 6, primary: 5, secondary: 4, tertiary: 3, river: 4 };
const DEFAULT_LINE_WIDTH = 1.6;
const MIN_LINE_WIDTH = 0.7;
// Further out, a tile would hold too many districts, so the city stops shrinking.
const MIN_SCHEMATIC_ZOOM = 12;
// Puts a river of the schematic city where Tirana has one.
const CITY_ORIGIN = Leaflet.CRS.EPSG3857.latLngToPoint(Leaflet.latLng(41.3212, 19.8187), CITY_ZOOM);

/** Lines grow more slowly than the map, as on a street map. */
function scaleLineWidth(width: number, zoom: number): number {
  return width * 1.6 ** (zoom - CITY_ZOOM);
}

function drawSchematicTile(context: CanvasRenderingContext2D, tile: Leaflet.Coords, colors: Colors): void {
  const zoom = Math.max(tile.z, MIN_SCHEMATIC_ZOOM);
  const scale = 2 ** (zoom - CITY_ZOOM);
  const size = TILE_SIZE / scale;
  const left = tile.x * size - CITY_ORIGIN.x;
  const top = tile.y * size - CITY_ORIGIN.y;
  const shapes = buildCityShapes([left + size / 2, top + size / 2], size * 0.6);

  context.lineCap = context.lineJoin = "round";
  for (const [layer, colorName] of Object.entries(COLOR_BY_LAYER)) {
    context.fillStyle = context.strokeStyle = colors[colorName];
    for (const { points, width } of shapes.filter((shape) => shape.layer === layer)) {
      if (width && scaleLineWidth(width, zoom) < MIN_LINE_WIDTH) continue;
      context.beginPath();
      for (const [x, y] of points) context.lineTo((x - left) * scale, (y - top) * scale);
      if (width) {
        context.lineWidth = scaleLineWidth(width, zoom);
        context.stroke();
      } else {
        context.fill();
      }
    }
  }
}

export class SchematicLayer extends Leaflet.GridLayer {
  constructor(private readonly colors: Colors) {
    super();
  }

  override createTile(tile: Leaflet.Coords): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2d context");
    context.scale(devicePixelRatio, devicePixelRatio);
    drawSchematicTile(context, tile, this.colors);
    return canvas;
  }
}

/** Draws the features whose `layer` property is known. Their `kind` property selects a line's width. */
export function createGeoJsonLayer(basemap: FeatureCollection, colors: Colors, zoom: number): Leaflet.Layer {
  return Leaflet.layerGroup(
    Object.entries(COLOR_BY_LAYER).map(([layer, colorName]) =>
      Leaflet.geoJSON(basemap, {
        interactive: false,
        filter: (feature) => feature.properties?.layer === layer,
        style: (feature) => ({
          color: colors[colorName],
          fillOpacity: 1,
          stroke: feature?.geometry.type.endsWith("LineString"),
          weight: scaleLineWidth(LINE_WIDTH_BY_KIND[feature?.properties.kind] ?? DEFAULT_LINE_WIDTH, zoom),
        }),
      }),
    ),
  );
}
