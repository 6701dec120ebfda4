import { createServer } from 'node:http';
import { createHttpProductSource } from '../../src/services/productSource/createHttpProductSource';
import { formatUserAgent } from '../../src/utils/formatUserAgent';
import { BARCODE } from './support';

let handleRequest;
const server = createServer((request, response) => handleRequest(request, response));

beforeAll(() => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchProduct(database, timeoutMs = 8000) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const origins = { food: `${origin}/food`, beauty: `${origin}/beauty` };
  return createHttpProductSource({
    origins,
    timeoutMs,
    platformHeaders: { 'User-Agent': 'Shelfpeek/1.0.0' },
  }).fetchProduct(database, BARCODE);
}

describe.each(['food', 'beauty'])('the %s host', (database) => {
  test('receives the barcode, the field list and fixed headers', async () => {
    let receivedRequest;
    handleRequest = (request, response) => {
      receivedRequest = request;
      response.end('{"status":1,"code":"123","product":{"product_name":"Crème"}}');
    };
    expect(await fetchProduct(database)).toMatchObject({ kind: 'found', product: { name: 'Crème', source: database } });
    expect(receivedRequest.url).toMatch(
      new RegExp(
        `^/${database}/api/v2/product/${BARCODE}\\.json\\?fields=code,product_name,brands,image_url,ingredients_text,additives_tags,nutriments,categories_tags,[a-z_,]+$`,
      ),
    );
    expect(receivedRequest.headers).toMatchObject({ 'user-agent': 'Shelfpeek/1.0.0', 'accept-language': '*' });
  });

  test.each([
    [404, '{"status":0}', { kind: 'notFound' }],
    [200, '{"status":0}', { kind: 'notFound' }],
    [404, '<html>Not found</html>', { kind: 'failed', cause: 'server' }],
    [200, '<html>Sign in</html>', { kind: 'failed', cause: 'server' }],
    [200, '{"status":1,"product":{"prod', { kind: 'failed', cause: 'server' }],
    [429, '<html>Too many requests</html>', { kind: 'failed', cause: 'rateLimited' }],
    [500, '{"status":0}', { kind: 'failed', cause: 'server' }],
    [503, '', { kind: 'failed', cause: 'server' }],
  ])('answers %i %s', async (status, body, expectedOutcome) => {
    handleRequest = (_request, response) => response.writeHead(status).end(body);
    expect(await fetchProduct(database)).toEqual(expectedOutcome);
  });

  test('never answers', async () => {
    handleRequest = () => undefined;
    expect(await fetchProduct(database, 30)).toEqual({ kind: 'failed', cause: 'timeout' });
  });

  test('sends its body without end', async () => {
    handleRequest = (_request, response) => {
      const timer = setInterval(() => response.write(' '), 5);
      response.on('close', () => clearInterval(timer));
    };
    expect(await fetchProduct(database, 100)).toEqual({ kind: 'failed', cause: 'timeout' });
  });

  test('closes the connection', async () => {
    handleRequest = (request) => request.socket.destroy();
    expect(await fetchProduct(database)).toEqual({ kind: 'failed', cause: 'network' });
  });
});

test.each([
  [undefined, 'Shelfpeek/1.2.3'],
  [{}, 'Shelfpeek/1.2.3'],
  ['team@example.org', 'Shelfpeek/1.2.3 (team@example.org)'],
  ['(team@example.org)\r\n', 'Shelfpeek/1.2.3 (team@example.org)'],
])('the contact %j gives the User-Agent %s', (contact, expectedHeader) => {
  expect(formatUserAgent('1.2.3', contact)).toBe(expectedHeader);
});
