import { escape } from 'es-toolkit/string/escape';

// XML 1.0 cannot represent control characters or lone surrogates, even as references.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function createTextElement(tagName, text) {
  return `<${tagName}>${escape(text.replace(NON_XML_CHARACTERS, ''))}</${tagName}>`;
}

function formatPositionAttributes(lat, lon) {
  return `lat="${lat.toFixed(5)}" lon="${lon.toFixed(5)}"`;
}

function createWaypointElement({ lat, lon, name, description }) {
  const children = createTextElement('name', name) + createTextElement('desc', description);
  return `<wpt ${formatPositionAttributes(lat, lon)}>${children}</wpt>`;
}

function createTrackElements(name, geometry) {
  return [
    `<trk>${createTextElement('name', name)}<trkseg>`,
    ...geometry.map(([lat, lon]) => `<trkpt ${formatPositionAttributes(lat, lon)}/>`),
    '</trkseg></trk>',
  ];
}

/**
 * Returns a GPX 1.1 document. `waypoints` is `[{ lat, lon, name, description }]`. A schematic line
 * is not a navigable path, so it gives no track.
 */
export function createGpx({ name, description, waypoints, geometry, isSchematic }) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Steenke" xmlns="http://www.topografix.com/GPX/1/1">',
    '<metadata>',
    createTextElement('name', name),
    createTextElement('desc', description),
    '<copyright author="OpenStreetMap contributors">',
    '<license>https://opendatacommons.org/licenses/odbl/1-0/</license>',
    '</copyright>',
    '</metadata>',
    ...waypoints.map(createWaypointElement),
    ...(isSchematic ? [] : createTrackElements(name, geometry)),
    '</gpx>\n',
  ].join('\n');
}
