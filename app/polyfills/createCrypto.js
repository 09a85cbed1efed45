// Hermes has no Web Crypto. This is the part that `jose` needs to sign an ES256 token.
import { p256 } from '@noble/curves/nist.js';
import { ECParameters, ECPrivateKey, id_ecPublicKey, id_secp256r1 } from '@peculiar/asn1-ecc';
import { PrivateKeyInfo } from '@peculiar/asn1-pkcs8';
import { AsnConvert } from '@peculiar/asn1-schema';

// Key material stays out of the key object, so that logging one reveals nothing.
const secretKeys = new WeakMap();

function readSecretKey(pkcs8Bytes) {
  const { privateKeyAlgorithm, privateKey } = AsnConvert.parse(pkcs8Bytes, PrivateKeyInfo);
  const isP256 =
    privateKeyAlgorithm.algorithm === id_ecPublicKey &&
    AsnConvert.parse(privateKeyAlgorithm.parameters, ECParameters).namedCurve === id_secp256r1;
  if (!isP256) throw new TypeError('keyData is not an EC key on the P-256 curve.');
  const secretKey = new Uint8Array(
    AsnConvert.parse(privateKey.buffer, ECPrivateKey).privateKey.buffer,
  );
  if (!p256.utils.isValidSecretKey(secretKey)) {
    throw new TypeError('keyData has an invalid P-256 scalar.');
  }
  return secretKey;
}

async function importKey(format, keyData, algorithm, extractable, usages) {
  if (format !== 'pkcs8' || algorithm.name !== 'ECDSA' || algorithm.namedCurve !== 'P-256') {
    throw new TypeError('importKey supports only format "pkcs8" with ECDSA on P-256.');
  }
  const key = {
    [Symbol.toStringTag]: 'CryptoKey',
    type: 'private',
    algorithm,
    extractable,
    usages,
  };
  secretKeys.set(key, readSecretKey(keyData));
  return key;
}

async function sign(algorithm, key, data) {
  // noble hashes with SHA-256 and returns r‖s, as Web Crypto does.
  return p256.sign(data, secretKeys.get(key), { extraEntropy: true }).buffer;
}

export function createCrypto(getRandomValues) {
  return { getRandomValues, subtle: { importKey, sign } };
}
