export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 900;

// A scene has thousands of elements. Plain loops and Math.round serialize them
// faster than array chains and toFixed.
const roundNumber = (value) => Math.round(value * 100) / 100;

const formatPoints = (points) =>
  points.map(([x, y]) => `${roundNumber(x)},${roundNumber(y)}`).join(' ');

function joinLayers(layers) {
  if (!Array.isArray(layers)) return layers || '';
  let markup = '';
  for (const layer of layers) markup += joinLayers(layer);
  return markup;
}

/** Serializes an element. `children` is a string or a nested array; falsy entries are skipped. */
export function createElement(tag, attributes, children = '') {
  let markup = `<${tag}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    markup += ` ${name}="${typeof value === 'number' ? roundNumber(value) : value}"`;
  }
  return `${markup}>${joinLayers(children)}</${tag}>`;
}

export function createDocument(width, height, children) {
  const viewBox = `0 0 ${width} ${height}`;
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox };
  return createElement('svg', attributes, children);
}

/** Parses the SVG `points` syntax: '0,0 4,2' gives [[0, 0], [4, 2]]. */
export const parsePoints = (text) => text.split(' ').map((point) => point.split(',').map(Number));

export const createPolygonPath = (points) => (points.length ? `M${formatPoints(points)}Z` : '');

export const drawPath = (d, fill, opacity) =>
  createElement('path', { d, fill, 'fill-opacity': opacity });

export const drawPolygon = (points, fill, opacity) =>
  drawPath(createPolygonPath(points), fill, opacity);

export const drawRect = (x, y, width, height, fill, opacity) =>
  createElement('rect', { x, y, width, height, fill, 'fill-opacity': opacity });

export const drawEllipse = (cx, cy, rx, ry, fill, opacity) =>
  createElement('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });

export const drawCircle = (cx, cy, radius, fill, opacity) =>
  drawEllipse(cx, cy, radius, radius, fill, opacity);

export const drawStroke = (d, color, width, opacity) =>
  createElement('path', {
    d,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const drawPolyline = (points, color, width, opacity) =>
  drawStroke(`M${formatPoints(points)}`, color, width, opacity);

export const drawRing = (cx, cy, r, color, width) =>
  createElement('circle', { cx, cy, r, fill: 'none', stroke: color, 'stroke-width': width });

/** Positions `children`, which are drawn 100 units high with the origin at their base. */
export function drawSprite({ x, y, size = 100, isFlipped = false, rotation = 0 }, children) {
  const scale = Math.round(size * 10) / 1000;
  const scaleX = isFlipped ? -scale : scale;
  const transform = `translate(${roundNumber(x)} ${roundNumber(y)}) rotate(${roundNumber(rotation)}) scale(${scaleX} ${scale})`;
  return createElement('g', { transform }, children);
}

export function mapRange(count, callback) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(callback(index));
  return results;
}
