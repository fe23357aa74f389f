import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1860 });

// A warning fails its test. A test that expects one calls `captureWarnings`.
let unexpectedWarnings = [];

beforeEach(() => {
  unexpectedWarnings = [];
  console.warn = (...values) => unexpectedWarnings.push(format(...values));
  console.error = console.warn;
});

afterEach(() => {
  if (unexpectedWarnings.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedWarnings.join('\n')}`);
  }
});
