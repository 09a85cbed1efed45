import { SignJWT } from 'jose/jwt/sign';

import { importSigningKey } from '../../domain/credential';

// Apple rejects a future `iat` and a lifetime over 20 minutes, so both leave room for clock skew.
const ISSUED_AT_SKEW_SECONDS = 60;
const LIFETIME_SECONDS = 600;
const REUSE_SECONDS = 480;

async function signToken({ issuerId, keyId, privateKeyPem }, nowSeconds) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(nowSeconds - ISSUED_AT_SKEW_SECONDS)
    .setExpirationTime(nowSeconds + LIFETIME_SECONDS)
    .sign(await importSigningKey(privateKeyPem));
}

/** Holds a token in memory only, and reuses it until it nears expiry. */
export function createTokenProvider(credential) {
  let cached = null;
  return {
    getToken() {
      const nowSeconds = Math.floor(Date.now() / 1000);
      if (!cached || nowSeconds >= cached.signedAt + REUSE_SECONDS) {
        cached = { signedAt: nowSeconds, token: signToken(credential, nowSeconds) };
      }
      return cached.token;
    },
    discardToken() {
      cached = null;
    },
  };
}
