import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { Inflate } from 'pako';

import { decodeReport, MAX_REPORT_BYTES } from '../../app/domain/reports/decodeReport';

const decode = (buffer) => decodeReport(new Uint8Array(buffer));

test('inflates gzip', async () => {
  expect(await decode(gzipSync('Café'))).toBe('Café');
});

test('reads a file that a browser already unpacked', async () => {
  expect(await decode(Buffer.from('Café'))).toBe('Café');
});

test('drops a byte order mark', async () => {
  expect(await decode(Buffer.from('\uFEFFSKU'))).toBe('SKU');
});

test('reads every member of a gzip file', async () => {
  expect(await decode(Buffer.concat([gzipSync('first '), gzipSync('second')]))).toBe(
    'first second',
  );
});

test('reads a gzip member that starts exactly on a chunk boundary', async () => {
  const storedOverheadBytes = gzipSync('a', { level: 0 }).length - 1;
  const firstText = 'a'.repeat(32 * 1024 - storedOverheadBytes);
  const firstMember = gzipSync(firstText, { level: 0, chunkSize: 64 * 1024 });
  expect(firstMember).toHaveLength(32 * 1024);
  expect(await decode(Buffer.concat([firstMember, gzipSync('b')]))).toBe(`${firstText}b`);
});

test('keeps a character that spans two chunks', async () => {
  const text = '€'.repeat(400_000);
  expect((await decode(Buffer.from(text))) === text).toBe(true);
});

test.each([
  ['in its data', (bytes) => bytes.subarray(0, 200)],
  ['in its checksum', (bytes) => bytes.subarray(0, -4)],
  ['in its second member', (bytes) => Buffer.concat([bytes, bytes.subarray(0, 200)])],
])('refuses a gzip file cut off %s', async (_, truncate) => {
  const bytes = gzipSync(randomBytes(2000).toString('hex'));
  await expect(decode(truncate(bytes))).rejects.toThrow('damaged or incomplete');
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFSKU', 'utf16le')],
  ['Windows-1252', Buffer.from('Café au lait', 'latin1')],
  ['binary', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff])],
])('names the encoding as the cause for a %s file', async (_, bytes) => {
  await expect(decode(bytes)).rejects.toThrow('binary or its encoding isn’t UTF-8');
});

test('stops inflating soon after the 100 MB limit', async () => {
  const member = gzipSync(Buffer.alloc(MAX_REPORT_BYTES / 10, 'a'));
  const gigabyteFile = Buffer.concat(Array(100).fill(member));
  const push = jest.spyOn(Inflate.prototype, 'push');
  await expect(decode(gigabyteFile)).rejects.toThrow('more than 100 MB');
  const pushedByteCount = push.mock.calls.reduce((total, [chunk]) => total + chunk.length, 0);
  expect(pushedByteCount).toBeLessThan(gigabyteFile.length * 0.15);
});
