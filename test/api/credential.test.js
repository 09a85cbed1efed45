import { createPublicKey, generateKeyPairSync, verify } from 'node:crypto';

import { decodeJwt, decodeProtectedHeader } from 'jose';

import { credentialSchema, parseKeyFileName } from '../../app/domain/credential';
import { createTokenProvider } from '../../app/services/appStoreConnect/createTokenProvider';
import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';

const generatePem = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
const validate = (overrides) => credentialSchema.validate({ ...TEST_CREDENTIAL, ...overrides });

describe('validation', () => {
  test('pasted whitespace is trimmed', async () => {
    const paddedEntries = Object.entries(TEST_CREDENTIAL).map(([name, value]) => [
      name,
      ` ${value}\r\n`,
    ]);
    expect(await validate(Object.fromEntries(paddedEntries))).toEqual(TEST_CREDENTIAL);
  });

  test.each([
    ['an issuer ID that is a key ID', { issuerId: '2X9R4HXF34' }, 'That looks like a key ID.'],
    ['a short key ID', { keyId: 'ABC' }, 'A key ID has 10 letters and digits.'],
    ['a vendor number with letters', { vendorNumber: '8001A' }, 'digits only'],
    ['key text with no PEM markers', { privateKeyPem: 'MIGTAgEAMBMG' }, 'Use the whole .p8 file'],
    [
      'a key with a line missing',
      { privateKeyPem: TEST_CREDENTIAL.privateKeyPem.replace(/\n.*\n-----END/, '\n-----END') },
      'damaged',
    ],
    ['a P-384 key', { privateKeyPem: generatePem('ec', { namedCurve: 'P-384' }) }, 'P-256'],
    ['a secp256k1 key', { privateKeyPem: generatePem('ec', { namedCurve: 'secp256k1' }) }, 'P-256'],
    ['an RSA key', { privateKeyPem: generatePem('rsa', { modulusLength: 2048 }) }, 'P-256'],
  ])('%s is refused', async (_, overrides, expectedMessage) => {
    await expect(validate(overrides)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['AuthKey_2X9R4HXF34.p8', '2X9R4HXF34'],
    ['AuthKey_2X9R4HXF34 (1).p8', '2X9R4HXF34'],
    ['key.p8', null],
  ])('the file name %s gives the key ID %s', (fileName, keyId) => {
    expect(parseKeyFileName(fileName)).toBe(keyId);
  });
});

describe('the token', () => {
  test('verifies under OpenSSL for any P-256 key', async () => {
    for (let index = 0; index < 25; index += 1) {
      const privateKeyPem = generatePem('ec', { namedCurve: 'P-256' });
      const token = await createTokenProvider({ ...TEST_CREDENTIAL, privateKeyPem }).getToken();
      const [header, payload, signature] = token.split('.');
      const key = { key: createPublicKey(privateKeyPem), dsaEncoding: 'ieee-p1363' };
      expect(
        verify(
          'sha256',
          Buffer.from(`${header}.${payload}`),
          key,
          Buffer.from(signature, 'base64url'),
        ),
      ).toBe(true);
    }
  });

  test('has Apple’s header', async () => {
    const token = await createTokenProvider(TEST_CREDENTIAL).getToken();
    expect(decodeProtectedHeader(token)).toEqual({
      alg: 'ES256',
      kid: TEST_CREDENTIAL.keyId,
      typ: 'JWT',
    });
  });

  test('is issued a minute early and lasts ten minutes', async () => {
    const nowSeconds = Math.floor(Date.now() / 1000);
    expect(decodeJwt(await createTokenProvider(TEST_CREDENTIAL).getToken())).toEqual({
      iss: TEST_CREDENTIAL.issuerId,
      aud: 'appstoreconnect-v1',
      iat: nowSeconds - 60,
      exp: nowSeconds + 600,
    });
  });

  test.each([
    ['reused after 7 minutes', 7, true],
    ['signed again after 9 minutes', 9, false],
  ])('is %s', async (_, minuteCount, isReused) => {
    const provider = createTokenProvider(TEST_CREDENTIAL);
    const firstToken = await provider.getToken();
    jest.advanceTimersByTime(minuteCount * 60_000);
    expect((await provider.getToken()) === firstToken).toBe(isReused);
  });
});
