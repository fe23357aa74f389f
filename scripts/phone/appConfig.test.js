import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const VARIABLES = {
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
  EXPO_PUBLIC_CONTENT_HOST_URL: 'https://guide.example',
};

function evaluateAppName(environment) {
  const script = "console.log((await import('./app.config.js')).default().name)";
  const options = { env: environment, stdio: 'pipe', encoding: 'utf8' };
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], options).trim();
}

for (const name of Object.keys(VARIABLES)) {
  test(`a store build without ${name} fails and names it`, () => {
    assert.throws(
      () => evaluateAppName({ ...VARIABLES, [name]: ' ', EAS_BUILD_PROFILE: 'production' }),
      new RegExp(`requires ${name};`),
    );
  });
}

test('a store build with both variables is configured', () => {
  assert.equal(evaluateAppName({ ...VARIABLES, EAS_BUILD_PROFILE: 'production' }), 'Steenke');
});

test('a development build needs neither variable', () => {
  assert.equal(evaluateAppName({ EAS_BUILD_PROFILE: 'development' }), 'Steenke');
});
