import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { importPKCS8 } from 'jose/key/import';
import { object, string } from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const KEY_ID_PATTERN = /^[A-Z0-9]{10}$/i;
const KEY_FILE_NAME_PATTERN = /^AuthKey_([A-Z0-9]{10})\b/i;
const PEM_PATTERN = /^-----BEGIN PRIVATE KEY-----[\s\S]+-----END PRIVATE KEY-----$/;

export const CREDENTIAL_FIELDS = ['issuerId', 'keyId', 'vendorNumber', 'privateKeyPem'];

export function importSigningKey(privateKeyPem) {
  return importPKCS8(privateKeyPem, 'ES256');
}

function isSigningKey(privateKeyPem) {
  return importSigningKey(privateKeyPem).then(
    () => true,
    () => false,
  );
}

/** Validates the Key Setup form. `cast` trims the values and upper-cases the key ID. */
export const credentialSchema = object({
  issuerId: string()
    .trim()
    .required('Enter the issuer ID.')
    .matches(UUID_PATTERN, {
      excludeEmptyString: true,
      message: ({ value }) =>
        `${KEY_ID_PATTERN.test(value) ? 'That looks like a key ID. ' : ''}An issuer ID has 36 characters, with dashes.`,
    }),
  keyId: string()
    .trim()
    .uppercase()
    .required('Enter the key ID.')
    .matches(KEY_ID_PATTERN, {
      excludeEmptyString: true,
      message: ({ value }) =>
        `${UUID_PATTERN.test(value) ? 'That looks like the issuer ID. ' : ''}A key ID has 10 letters and digits.`,
    }),
  vendorNumber: string()
    .trim()
    .required('Enter the vendor number.')
    .matches(/^\d*$/, 'A vendor number has digits only, such as 81234567.'),
  privateKeyPem: string()
    .trim()
    .required('Choose the .p8 file or paste its text.')
    .test('is-p256-key', async (value, { createError }) => {
      if (!value) return true;
      if (!PEM_PATTERN.test(value)) {
        return createError({
          message: 'Use the whole .p8 file, from BEGIN PRIVATE KEY to END PRIVATE KEY.',
        });
      }
      return (
        (await isSigningKey(value)) ||
        createError({ message: 'This key is damaged, or is not an App Store Connect (P-256) key.' })
      );
    }),
});

/** Returns the key ID in a file name such as `AuthKey_2X9R4HXF34.p8`, or null. */
export function parseKeyFileName(fileName) {
  return KEY_FILE_NAME_PATTERN.exec(fileName)?.[1].toUpperCase() ?? null;
}

/** Returns the digest that ties a database to a vendor without storing the vendor number. */
export function hashVendorNumber(vendorNumber) {
  return bytesToHex(sha256(utf8ToBytes(vendorNumber)));
}
