import { p256 } from '@noble/curves/nist.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { decode } from 'jose/base64url';
import { decodeProtectedHeader } from 'jose/decode/protected_header';
import { decodeJwt } from 'jose/jwt/decode';

import { TEST_CREDENTIAL, TEST_PUBLIC_KEY_HEX } from './testKey';

const MAX_LIFETIME_SECONDS = 20 * 60;

// Verifying takes milliseconds, and one token signs hundreds of requests.
const verifiedTokens = new Set();

function hasValidSignature(token) {
  const [header, payload, signature] = token.split('.');
  const isValid =
    verifiedTokens.has(token) ||
    p256.verify(
      decode(signature),
      new TextEncoder().encode(`${header}.${payload}`),
      hexToBytes(TEST_PUBLIC_KEY_HEX),
      { lowS: false },
    );
  if (isValid) verifiedTokens.add(token);
  return isValid;
}

/** Checks a bearer token's header, claims and signature against the test key, as Apple would. */
export function isValidToken(token) {
  const { alg, kid, typ } = decodeProtectedHeader(token);
  const { iss, aud, iat, exp } = decodeJwt(token);
  const nowSeconds = Date.now() / 1000;
  return (
    alg === 'ES256' &&
    typ === 'JWT' &&
    kid === TEST_CREDENTIAL.keyId &&
    iss === TEST_CREDENTIAL.issuerId &&
    aud === 'appstoreconnect-v1' &&
    iat <= nowSeconds &&
    exp > nowSeconds &&
    exp - iat <= MAX_LIFETIME_SECONDS &&
    hasValidSignature(token)
  );
}
