// An endless invented city: a tilted, irregular lattice of districts, each split recursively into blocks.
// Lengths are points at `CITY_ZOOM`. A district depends only on its column and row, so that tiles join.

export const CITY_ZOOM = 15;

const DISTRICT_SIZE = 230;
const MIN_BLOCK_SIZE = 19;
const LATTICE_TILT = 0.2;
const RIVER_ROW_INTERVAL = 4;
const STREET_WIDTH_BY_DEPTH = [4, 3.2, 2.4, 2, 1.7];
const LANE_WIDTH = 1.3;

type Point = [x: number, y: number];
type Quad = [Point, Point, Point, Point];

interface Shape {
  layer: "park" | "road" | "water" | "bridge";
  points: Point[];
  /** Absent for a filled area. */
  width?: number;
}

function createRandom(column: number, row: number): () => number {
  let state = Math.imul(column, 73856093) ^ Math.imul(row, 19349663);
  return () => {
    state = Math.imul(state ^ (state >>> 15), 2246822519) + 374761393;
    return (state >>> 0) / 2 ** 32;
  };
}

function interpolate([ax, ay]: Point, [bx, by]: Point, ratio: number): Point {
  return [ax + (bx - ax) * ratio, ay + (by - ay) * ratio];
}

function measureDistance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.hypot(bx - ax, by - ay);
}

/** Bends a straight line. Every line bends by the same field, so junctions stay connected. */
function buildCurve(start: Point, end: Point): Point[] {
  const stepCount = Math.ceil(measureDistance(start, end) / 8);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const [x, y] = interpolate(start, end, index / stepCount);
    return [x + 9 * Math.sin(y / 83 + x / 190) + 1.2 * Math.sin(y / 23), y + 11 * Math.sin(x / 71 - y / 160)];
  });
}

function buildOutline([a, b, c, d]: Quad): Point[] {
  return [...buildCurve(a, b), ...buildCurve(b, c), ...buildCurve(c, d), ...buildCurve(d, a)];
}

function getCorner(column: number, row: number): Point {
  const random = createRandom(column, row);
  return [
    (column + row * LATTICE_TILT + (random() - 0.5) * 0.5) * DISTRICT_SIZE,
    (row - column * LATTICE_TILT + (random() - 0.5) * 0.3) * DISTRICT_SIZE,
  ];
}

function splitBlock(quad: Quad, depth: number, random: () => number): Shape[] {
  const [a, b, c, d] = quad;
  const size = (measureDistance(a, b) + measureDistance(c, d)) / 2;
  if (size < (measureDistance(b, c) + measureDistance(d, a)) / 2) {
    return splitBlock([b, c, d, a], depth, random);
  }
  if (depth >= 2 && random() < (depth < 5 ? 0.035 : 0.015)) return [{ layer: "park", points: buildOutline(quad) }];
  if (size < MIN_BLOCK_SIZE * (1 + 1.3 * random())) return [];

  const ratio = 0.32 + random() * 0.36;
  const start = interpolate(a, b, ratio);
  const end = interpolate(d, c, ratio + (random() - 0.5) * 0.16);
  const isDeadEnd = depth > 3 && random() < 0.4;
  return [
    {
      layer: "road",
      points: buildCurve(start, isDeadEnd ? interpolate(start, end, 0.6) : end),
      width: STREET_WIDTH_BY_DEPTH[depth] ?? LANE_WIDTH,
    },
    ...(isDeadEnd ? [] : splitBlock([a, start, end, d], depth + 1, random)),
    ...(isDeadEnd ? [] : splitBlock([start, b, c, end], depth + 1, random)),
  ];
}

function buildDistrict(column: number, row: number): Shape[] {
  const topLeft = getCorner(column, row);
  const topRight = getCorner(column + 1, row);
  const bottomLeft = getCorner(column, row + 1);
  const quad: Quad = [topLeft, topRight, getCorner(column + 1, row + 1), bottomLeft];
  const topEdge = buildCurve(topLeft, topRight);
  const hasRiver = row % RIVER_ROW_INTERVAL === 0;

  const shapes = splitBlock(quad, 0, createRandom(row + 1, column - 1));
  shapes.push({ layer: "bridge", points: buildCurve(topLeft, bottomLeft), width: column % 2 ? 5 : 8 });
  shapes.push({ layer: "road", points: topEdge, width: hasRiver ? 19 : 6 });
  if (hasRiver) shapes.push({ layer: "water", points: topEdge, width: 8 });
  return shapes;
}

/** Returns the shapes of every district within `radius` of `center`. */
export function buildCityShapes([x, y]: Point, radius: number): Shape[] {
  const latticeUnit = DISTRICT_SIZE * (1 + LATTICE_TILT ** 2);
  const column = Math.floor((x - y * LATTICE_TILT) / latticeUnit);
  const row = Math.floor((y + x * LATTICE_TILT) / latticeUnit);
  const maxOffset = Math.ceil(radius / DISTRICT_SIZE + 0.4);
  const offsets = Array.from({ length: 2 * maxOffset + 1 }, (_, index) => index - maxOffset);
  return offsets.flatMap((columnOffset) =>
    offsets.flatMap((rowOffset) => buildDistrict(column + columnOffset, row + rowOffset)),
  );
}
