import { resolveApiUrl } from './apiUrl';

it('prefers the configured address', () => {
  const config = { extra: { apiUrl: 'https://api.example.com' }, hostUri: '192.168.1.20:8081' };
  expect(resolveApiUrl(config)).toBe('https://api.example.com');
});

it("falls back to the API's port on Metro's host", () => {
  expect(resolveApiUrl({ hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:3000');
});

it('names the missing setting when there is neither', () => {
  expect(() => resolveApiUrl({})).toThrow('API_URL');
});
