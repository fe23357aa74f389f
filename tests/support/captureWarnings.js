import { format } from 'node:util';

/** Collects the current test's console warnings and errors, which would otherwise fail it. */
export function captureWarnings() {
  const warnings = [];
  console.warn = (...values) => warnings.push(format(...values));
  console.error = console.warn;
  return warnings;
}
