import { execFile } from 'node:child_process';
import { readFile, truncate } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { buildCafeNode, writeOverpassFile, writeTemporaryFile } from '../../../test/osmFiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { resolveServerPath } from '../../lib/paths.ts';
import { Place } from '../places/place.model.ts';
import type { OsmElement } from './osm.schemas.ts';
import { importPlaces } from './placeImport.service.ts';

const server = setUpTestServer();
const bundledPbfPath = resolveServerPath('data/helsinki.osm.pbf');
const bundledPbf = await readFile(bundledPbfPath);

const importFile = (filePath: string) => importPlaces(server.context.database, filePath);
const importElements = async (...elements: OsmElement[]) => importFile(await writeOverpassFile(elements));
const listPlaces = () => Place.findAll({ raw: true });

describe('importPlaces', () => {
  it('stores a place with its address, time zone and city', async () => {
    const city = await createTestCity(server);
    await importElements(buildCafeNode({ 'addr:street': 'Bulevardi', 'addr:housenumber': '9' }));
    expect(await listPlaces()).toMatchObject([
      { sourceId: 'node/1', name: 'Kulma', address: 'Bulevardi 9', timeZone: 'Europe/Helsinki', cityId: city.id },
    ]);
  });

  it('truncates an address to 120 characters', async () => {
    await importElements(buildCafeNode({ 'addr:full': '𠮷'.repeat(121) }));
    expect(await listPlaces()).toMatchObject([{ address: '𠮷'.repeat(120) }]);
  });

  it('puts the house number first where the country does', async () => {
    await createTestCity(server, { countryCode: 'GB' });
    await importElements(buildCafeNode({ 'addr:street': 'High Street', 'addr:housenumber': '9' }));
    expect(await listPlaces()).toMatchObject([{ address: '9 High Street' }]);
  });

  it("uses the country's own time zone name", async () => {
    await importElements({ ...buildCafeNode(), lat: 55.68, lon: 12.57 });
    expect(await listPlaces()).toMatchObject([{ timeZone: 'Europe/Copenhagen' }]);
  });

  it.each([
    [{ amenity: 'restaurant' }, { restaurant: 1 }],
    [{ leisure: 'park' }, { park: 1 }],
    [{ leisure: 'fitness_centre' }, { gym: 1 }],
    [{ natural: 'beach' }, { beach: 1 }],
    [{ route: 'running' }, { running_route: 1 }],
    [{ leisure: 'track', sport: 'skiing; running' }, { running_route: 1 }],
    [{ leisure: 'track', sport: 'horse_racing' }, {}],
    [{ leisure: 'sports_centre' }, { activity: 1 }],
    [{ amenity: 'music_venue' }, { concert: 1 }],
    [{ amenity: 'library' }, { community: 1 }],
    [{ leisure: 'park', amenity: 'cafe' }, { cafe: 1 }],
  ])('counts %j as %j', async (tags, expectedCounts) => {
    const summary = await importElements({ ...buildCafeNode(), tags: { name: 'Kulma', ...tags } });
    expect(summary.categoryCounts).toEqual(expectedCounts);
  });

  it('counts each skip reason', async () => {
    const { skipCounts } = await importElements(
      buildCafeNode({ access: 'customers' }),
      buildCafeNode(),
      buildCafeNode({ amenity: 'bank' }, 2),
      buildCafeNode({ name: ' ' }, 3),
      buildCafeNode({ name: 'a\0' }, 4),
      buildCafeNode({ access: 'private' }, 5),
      buildCafeNode({ access: 'no' }, 6),
      { type: 'way', id: 7, nodes: [98, 99], tags: buildCafeNode().tags },
    );
    expect(skipCounts).toEqual({ duplicate: 1, noCategory: 1, noName: 2, noAccess: 2, noCoordinates: 1 });
  });

  it('rolls back a written batch when the import fails', async () => {
    function onProgress(stage: string) {
      if (stage === 'Saving places') throw new Error('interrupted');
    }
    const filePath = await writeOverpassFile([buildCafeNode()]);
    await expect(importPlaces(server.context.database, filePath, { onProgress })).rejects.toThrow('interrupted');
    expect(await Place.count()).toBe(0);
  });
});

describe('a repeated import', () => {
  it('updates a place from another format and keeps its id', async () => {
    await importFile(bundledPbfPath);
    const park = await Place.findOne({ where: { category: 'park' }, rejectOnEmpty: true });
    const properties = { leisure: 'park', name: 'Uusi puisto', '@relations': [] };
    const features = [{ id: park.sourceId, properties, geometry: { type: 'Point', coordinates: [24.9, 60.2] } }];
    await importFile(await writeTemporaryFile('export.geojson', JSON.stringify({ features })));
    expect(await park.reload()).toMatchObject({ name: 'Uusi puisto', lat: 60.2, lng: 24.9 });
  });

  it('counts created, updated and unchanged places across batches', async () => {
    await importElements(buildCafeNode({}, 1), buildCafeNode({ name: 'Vanha' }, 1001));
    const summary = await importElements(...Array.from({ length: 1002 }, (_, id) => buildCafeNode({}, id)));
    expect(summary).toMatchObject({ createdCount: 1000, updatedCount: 1, unchangedCount: 1 });
  });

  it('keeps the local end of a plan when its place moves to another time zone', async () => {
    const place = await createTestPlace(server, { sourceId: 'node/1', timeZone: 'Europe/Stockholm' });
    const plan = await createTestPlan(server, { place, date: '2027-01-14', windowStart: '22:00', windowEnd: '02:00' });

    await importElements(buildCafeNode());

    expect((await plan.reload()).expiresAt).toEqual(new Date('2027-01-15T02:00+02:00'));
  });

  it('keeps a hidden place hidden', async () => {
    await createTestPlace(server, { sourceId: 'node/1', status: 'hidden' });
    await importElements(buildCafeNode());
    expect(await listPlaces()).toMatchObject([{ name: 'Kulma', status: 'hidden' }]);
  });

  it('does not overwrite a place that a moderator edited', async () => {
    await createTestPlace(server, { sourceId: 'node/1', name: 'Corrected', editedAt: server.clock.now() });
    await importElements(buildCafeNode());
    expect(await listPlaces()).toMatchObject([{ name: 'Corrected' }]);
  });
});

describe('an invalid file', () => {
  const elements = [buildCafeNode()];

  it.each([
    ['truncated.osm.pbf', 'truncated or corrupt', bundledPbf.subarray(0, -100)],
    ['corrupt.osm.pbf', 'truncated or corrupt', Buffer.from(bundledPbf).fill(0, 300_000, 301_000)],
    ['html.osm.pbf', 'not an OpenStreetMap PBF file', '<html>Not found</html>'],
    ['empty.osm.pbf', 'is empty', ''],
    ['map.osm', 'unsupported extension', '<osm/>'],
    ['truncated.json', 'truncated or is not UTF-8 JSON', JSON.stringify({ elements }).slice(0, -2)],
    ['timeout.json', 'Query timed out', JSON.stringify({ elements, remark: 'runtime error: Query timed out' })],
    ['array.json', 'unsupported JSON', '[]'],
    ['range.json', 'elements[1].lat', JSON.stringify({ elements: [...elements, { type: 'node', id: 2, lat: 91 }] })],
    ['type.json', 'elements[0].type', JSON.stringify({ elements: [{ ...buildCafeNode(), type: 'Node' }] })],
    ['foreign.geojson', 'OpenStreetMap id', JSON.stringify({ features: [{ properties: {}, geometry: null }] })],
  ])('rejects %s with "%s" and writes no row', async (fileName, expectedMessage, content) => {
    await expect(importFile(await writeTemporaryFile(fileName, content))).rejects.toThrow(expectedMessage);
    expect(await Place.count()).toBe(0);
  });

  it('rejects JSON above 50 MB', async () => {
    const filePath = await writeOverpassFile(elements);
    await truncate(filePath, 50_000_001);
    await expect(importFile(filePath)).rejects.toThrow('51 MB exceeds the .json limit of 50 MB');
  });
});

describe('places:import', () => {
  function runImportCommand(workingDirectory: string, fileName: string) {
    return promisify(execFile)('npm', ['--prefix', resolveServerPath('.'), 'run', 'places:import', '--', fileName], {
      cwd: workingDirectory,
      env: { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL },
    });
  }

  it("resolves FILE against the caller's directory", async () => {
    const { dir, base } = path.parse(await writeOverpassFile([buildCafeNode()]));
    expect((await runImportCommand(dir, base)).stdout).toMatch(/1 created, 0 updated, 0 unchanged\s+cafe +1\n/);
  });

  it('exits with code 1 and the cause for a missing file', async () => {
    await expect(runImportCommand(resolveServerPath('.'), 'missing.json')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('missing.json cannot be read: ENOENT'),
    });
  });
});
