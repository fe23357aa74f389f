import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Resvg } from '@resvg/resvg-js';
import { ICONS } from '../content/illustrations/icons.js';
import { DIAGRAMS, SCENES } from '../content/illustrations/index.js';

const PREVIEW_OPTIONS = { fitTo: { mode: 'width', value: 120 }, font: { loadSystemFonts: false } };

const renderPreview = (svg) => new Resvg(svg, PREVIEW_OPTIONS).render();
const isQuestArtwork = (name) => /^(guide|badge)-/.test(name);
const isOpaque = ({ pixels }) => pixels.every((value, index) => index % 4 !== 3 || value === 255);

const documents = Object.entries(SCENES).map(([name, createSvg]) => ({ name, svg: createSvg() }));
const diagrams = Object.entries(DIAGRAMS).map(([name, createSvg]) => ({
  name: `${name} diagram`,
  svg: createSvg(),
}));
const pictures = [...documents.filter(({ name }) => !isQuestArtwork(name)), ...diagrams];

for (const { name, svg } of pictures) {
  test(`${name} renders as an opaque 4:3 picture`, () => {
    const preview = renderPreview(svg);
    assert.deepEqual([preview.width, preview.height], [120, 90]);
    assert.ok(isOpaque(preview));
  });
}

for (const { name, svg } of documents.filter((document) => isQuestArtwork(document.name))) {
  test(`${name} renders as a square with a transparent corner`, () => {
    const { width, height, pixels } = renderPreview(svg);
    assert.equal(width, height);
    assert.equal(pixels[3], 0);
  });
}

test('no document contains a missing or non-finite value', () => {
  const invalid = [...documents, ...diagrams].filter(({ svg }) =>
    /NaN|undefined|Infinity/.test(svg),
  );
  assert.deepEqual(
    invalid.map(({ name }) => name),
    [],
  );
});

test('no scene contains text', () => {
  const labelled = documents.filter(({ svg }) => svg.includes('<text'));
  assert.deepEqual(
    labelled.map(({ name }) => name),
    [],
  );
});

test('a scene gives the same document on every call', () => {
  const unstable = documents.filter(({ name, svg }) => SCENES[name]() !== svg);
  assert.deepEqual(
    unstable.map(({ name }) => name),
    [],
  );
});

test('the app icon is opaque', () => {
  assert.ok(isOpaque(renderPreview(ICONS.icon())));
});
