import { parseApiBaseUrl } from '@/platform/native/api-base-url';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/hinowa/', 'https://example.com:8443/hinowa'],
])('accepts %j as %j', (value, expected) => {
  expect(parseApiBaseUrl(value)).toBe(expected);
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://', 'https://example.com?a=1'])(
  'refuses %j and names the setting',
  (value) => {
    expect(() => parseApiBaseUrl(value)).toThrow('HINOWA_API_URL must be an https:// address');
  },
);
