import { parseApiUrl } from './api-url';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it.each([undefined, '', 'api.example.com'])('refuses %j and names the setting', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});
