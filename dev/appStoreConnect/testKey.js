// Generated for the fake App Store Connect. Apple has never seen this key, so it unlocks nothing.

export const TEST_CREDENTIAL = {
  issuerId: '69a6de70-03db-47e3-a053-5b8c7c11a4d1',
  keyId: '2X9R4HXF34',
  vendorNumber: '80012345',
  privateKeyPem: `-----BEGIN PRIVATE KEY-----
MIGHAgEAMBMGByqGSM49AgEGCCqGSM49AwEHBG0wawIBAQQgzR0RCzU1qqJ4FROO
IabCtERsYPEwe0iS1kojPmAvMwGhRANCAATClUEPD4RhBjHn0nTHjSQUIO4Jn50u
X/IfgRDf3fgh+OdIgTL4s2mJYYU3hXGcs8qHMJ+NjlUNnGNpGLLep/zJ
-----END PRIVATE KEY-----`,
};

/** A second vendor that the test key can read. It has one app. */
export const SECOND_VENDOR_NUMBER = '80054321';

export const TEST_PUBLIC_KEY_HEX =
  '04c295410f0f84610631e7d274c78d241420ee099f9d2e5ff21f8110dfddf821f8e7488132f8b3698961853785719cb3ca87309f8d8e550d9c636918b2dea7fcc9';
