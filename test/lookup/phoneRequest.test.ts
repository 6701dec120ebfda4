import axios from 'axios';
import { createProductSource } from '../../src/services/productSource/createProductSource';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', extra: { contact: 'team@example.org' } } }));

test('a phone identifies the app, and uses neither cookies nor the HTTP cache', async () => {
  const adapter = jest.fn(async (config) => ({ status: 404, data: '{"status":0}', headers: {}, config }));
  axios.defaults.adapter = adapter;
  expect(await createProductSource().fetchProduct('beauty', '96385074')).toEqual({ kind: 'notFound' });
  const [{ url, headers, withCredentials }] = adapter.mock.calls[0];
  expect(url.split('?')[0]).toBe('https://world.openbeautyfacts.org/api/v2/product/96385074.json');
  expect(withCredentials).toBe(false);
  expect(headers.toJSON()).toEqual({
    Accept: 'application/json',
    'Accept-Language': '*',
    'Cache-Control': 'no-store',
    'User-Agent': 'Shelfpeek/1.2.3 (team@example.org)',
  });
});
