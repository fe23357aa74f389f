import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/phone';
const MAX_ANDROID_BYTECODE_BYTES = 4_600_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|e2e|scripts)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports index.js as Hermes bytecode for both platforms, and checks what the bundles hold. */
export function checkBundles() {
  // With source maps, the bytecode has no debug data, as in a release build.
  const exportArguments = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...exportArguments, '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
    const { sources } = readJson(`${bundlePath}.map`);
    const byteCount = statSync(bundlePath).size;
    console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);

    assert.ok(sources.includes('/src/app/App.js'), `The ${platform} source map lacks App.js.`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development modules.`,
    );
    assert.ok(
      platform !== 'android' || byteCount <= MAX_ANDROID_BYTECODE_BYTES,
      `The Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes.`,
    );
  }
}
