import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createGpx } from './gpx.js';

const TRAIL = {
  name: 'Szlak pochylni',
  description: 'Not for navigation.',
  waypoints: [{ lat: 53.97926, lon: 19.61865, name: 'Buczyniec', description: 'Inclined plane' }],
  geometry: [
    [54.15774, 19.39336],
    [53.97926, 19.61865],
  ],
  isSchematic: false,
};

function parseGpx(text) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', htmlEntities: true };
  return new XMLParser(options).parse(text).gpx;
}

test('a surveyed trail has its line as a track', () => {
  expect(parseGpx(createGpx(TRAIL)).trk.trkseg.trkpt).toEqual([
    { lat: '54.15774', lon: '19.39336' },
    { lat: '53.97926', lon: '19.61865' },
  ]);
});

test('a schematic trail has waypoints only', () => {
  const gpx = parseGpx(createGpx({ ...TRAIL, isSchematic: true }));

  expect(gpx.wpt.name).toBe('Buczyniec');
  expect(gpx.trk).toBeUndefined();
});

test('markup in a name stays text', () => {
  const name = `Bar "U Żuka" & <grill> ]]> d'or \u{1F6A4}`;

  expect(parseGpx(createGpx({ ...TRAIL, name })).metadata.name).toBe(name);
});

test('characters that XML forbids are dropped', () => {
  const name = 'A\u0000\u000b\uffff\ud800B';

  expect(parseGpx(createGpx({ ...TRAIL, name })).metadata.name).toBe('AB');
});

test('any name gives well-formed XML', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (name) => {
      expect(XMLValidator.validate(createGpx({ ...TRAIL, name }))).toBe(true);
    }),
  );
});
