const KEYS_URL = 'https://appstoreconnect.apple.com/access/integrations/api';
const PAYMENTS_URL = 'https://appstoreconnect.apple.com/itc/payments_and_financial_reports';

/** Each credential field's label, input options, and where to find its value. */
export const FIELD_GUIDES = {
  issuerId: {
    label: 'Issuer ID',
    url: KEYS_URL,
    steps: [
      'Open App Store Connect and choose *Users and Access*.',
      'Choose *Integrations*, then *Team Keys*.',
      'Copy the *Issuer ID* above the list of keys.',
    ],
    inputProps: { placeholder: '36 characters, with dashes', keyboardType: 'ascii-capable' },
  },
  keyId: {
    label: 'Key ID',
    url: KEYS_URL,
    steps: [
      'Under *Team Keys*, choose *+* to create a key.',
      'Give it the *Sales* role. Finance and Admin work too.',
      'Copy the *Key ID* from its row.',
    ],
    inputProps: {
      placeholder: '10 letters and digits',
      keyboardType: 'ascii-capable',
      autoCapitalize: 'characters',
    },
  },
  vendorNumber: {
    label: 'Vendor number',
    url: PAYMENTS_URL,
    steps: [
      'In App Store Connect, open *Payments and Financial Reports*.',
      'Copy the *Vendor #* under your company’s name. It usually has 8 digits.',
    ],
    inputProps: { placeholder: 'Digits only', keyboardType: 'number-pad' },
  },
  privateKeyPem: {
    label: 'Private key',
    url: KEYS_URL,
    steps: [
      'Under *Team Keys*, choose *Download* in your key’s row. Apple allows this once.',
      'Save the *.p8* file to Files, or copy its text.',
    ],
  },
};
