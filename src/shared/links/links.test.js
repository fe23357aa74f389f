import { createDirectionsUrl, createPhoneUrl, isAllowedLink } from './links.js';

const POI = { lat: 53.97926, lon: 19.61865, title_pl: 'Pod Omegą', locality: 'Iława' };

test.each(['https://example.org', 'HTTP://example.org', 'tel:+48123'])(
  '%s may be opened',
  (url) => {
    expect(isAllowedLink(url)).toBe(true);
  },
);

test.each(['javascript:alert(1)', 'intent://scan', 'file:///etc', ' https://example.org'])(
  '"%s" may not be opened',
  (url) => {
    expect(isAllowedLink(url)).toBe(false);
  },
);

test('a phone link drops the separators', () => {
  expect(createPhoneUrl('+48 (12) 345-67')).toBe('tel:+481234567');
});

test('directions to an exact poi use its position', () => {
  expect(createDirectionsUrl(POI, 'ios')).toBe('https://maps.apple.com/?daddr=53.97926%2C19.61865');
});

test('directions to an approximate poi use its address, as text', () => {
  const address = 'ul. Długa 1 & 3 #2';

  const url = new URL(createDirectionsUrl({ ...POI, is_approximate: true, address }, 'android'));

  expect(url.searchParams.get('destination')).toBe(address);
});
