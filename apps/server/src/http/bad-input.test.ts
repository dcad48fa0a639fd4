import { routes } from '@tasmee/contract';
import { LIMITS } from '@tasmee/rules';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { sampleRequests, sendRequest } from '../testing/samples';
import { buildScene, freeze } from '../testing/scene';

const RUNS = { seed: 20270106, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 40), endOnFailure: true };

const server = await startTestServer();
afterAll(server.close);

const { ids, credentials, rightfulCaller } = await buildScene(server);
const samples = sampleRequests({ ...ids, chosen: randomUUID() }, credentials);
const rewind = await freeze(server.database);

const NUMBERS = [0, -1, 0.001, 1e-320, 1.5, 604, 605, 32768, 2 ** 31, 2 ** 53, 1e308, -1e308];
const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%', '$&', '\\', '__proto__', '٣', 'NaN', 'x'.repeat(5000)];
const DAYS = ['0000-01-01', '1970-01-01', '2027-02-30', '2999-12-31', '9999-12-31'];
const STAMPS = ['1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999-23:59', '2027-01-06T24:00:00Z'];
const SHAPES = [undefined, null, true, false, [], [null], [[]], {}, { surah: 115, ayah: 0 }, { surah: 2, ayah: 286 }];

/** Values of the field's own kind get past the schema most often, and so reach the database. */
function oddValueFor(value) {
  const any = fc.oneof(...[NUMBERS, TEXTS, DAYS, SHAPES].map((list) => fc.constantFrom(...list)), fc.jsonValue());
  if (typeof value === 'number') return fc.oneof(fc.constantFrom(...NUMBERS), any);
  if (/^\d{4}-\d\d-\d\d/.test(value)) return fc.oneof(fc.constantFrom(...DAYS, ...STAMPS), any);
  if (/^[0-9a-f-]{36}$/.test(value)) return fc.oneof(fc.constantFrom(...Object.values(ids)), any);
  return any;
}

const placesIn = (value, path) => [
  [path, value],
  ...(typeof value === 'object' ? Object.entries(value).flatMap(([key, each]) => placesIn(each, [...path, key])) : []),
];

/** Every place in the request that can be spoiled, including the fields that the sample leaves out. */
function placesOf(name) {
  const { id, date, query, body } = samples[name];
  const withAllFields = (given, schema) => ({
    ...Object.fromEntries(Object.keys(schema.shape).map((field) => [field, undefined])),
    ...given,
  });
  const route = routes[name];
  return [
    ...Object.entries({ id, date }).flatMap(([key, value]) => (value ? placesIn(value, [key]) : [])),
    ...(route.query ? placesIn(withAllFields(query, route.query), ['query']).slice(1) : []),
    ...(route.body?.shape ? placesIn(withAllFields(body, route.body), ['body']) : []),
  ];
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value ?? null));

function spoiled(sample, [path, value]) {
  const request = structuredClone(sample);
  const parent = path.slice(0, -1).reduce((holder, key) => (holder[key] ??= {}), request);
  const inAddress = path[0] === 'query' ? asText(value) : encodeURIComponent(asText(value));
  parent[path.at(-1)] = path[0] === 'body' ? value : inAddress;
  return request;
}

async function expectNoFailure(name, request) {
  const { status, text } = await sendRequest(server, name, rightfulCaller(name), request);
  if (routes[name].method !== 'get' && status !== 400) await rewind();
  expect(status, text).toBeLessThan(500);
  if (status >= 400) expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  return status;
}

const names = Object.keys(routes);

test.each(names.filter((name) => placesOf(name).length > 0))('%s survives a spoiled field', async (name) => {
  const spoilings = fc
    .constantFrom(...placesOf(name))
    .chain(([path, value]) => fc.tuple(fc.constant(path), oddValueFor(value)));
  const survives = async (spoiling) => void (await expectNoFailure(name, spoiled(samples[name], spoiling)));
  await fc.assert(fc.asyncProperty(spoilings, survives), RUNS);
});

test.each(names.filter((name) => routes[name].body))('%s survives a body that is not its own', async (name) => {
  const send = (bytes) => expectNoFailure(name, { ...samples[name], bytes });
  const deep = '['.repeat(50_000) + ']'.repeat(50_000);
  const random = fc.sample(fc.uint8Array(), { ...RUNS, numRuns: 3 });
  for (const bytes of ['', '{', 'null', '[]', '{"__proto__":{"name":1}}', `{"attendance":${deep}}`, ...random])
    await send(bytes);
  expect(await send(' '.repeat(LIMITS.jsonBytes + 1))).toBe(413);
});

test.each(names.filter((name) => samples[name].id))('%s survives a malformed address', async (name) => {
  for (const id of ['%', '%E0%A4%A', '%00', 'undefined'])
    expect([400, 404]).toContain(await expectNoFailure(name, { ...samples[name], id }));
});
