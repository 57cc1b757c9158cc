import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { startStandIn } from '../testing';

test("the app learns the operator's tile address, and pages may load images from it", async () => {
  const env = { MAP_TILE_URL: 'https://tiles.example.org/{z}/{x}/{y}.png', MAP_ATTRIBUTION: 'Example maps' };
  const server = await startStandIn({ env });
  try {
    const response = await fetch(`${server.url}/auth/options`);
    expect(await response.json()).toMatchObject({ mapTileUrl: env.MAP_TILE_URL, mapAttribution: 'Example maps' });
    expect(response.headers.get('content-security-policy')).toMatch(/img-src[^;]* https:\/\/tiles\.example\.org/);
  } finally {
    await server.stop();
  }
});

test.each(['tiles.example.org/{z}/{x}/{y}', 'https://{s}.example.org/{z}/{x}/{y}', 'https://tiles.example.org/map'])(
  'the server does not start with the tile address %s',
  (MAP_TILE_URL) => expect(() => readSettings({ MAP_TILE_URL })).toThrow('MAP_TILE_URL must look like'),
);
