/** The stored report columns: each field's header in Apple's current files, then its aliases. */
export const COLUMN_HEADERS = {
  sku: ['SKU', 'Vendor Identifier'],
  title: ['Title', 'Title / Episode / Season'],
  version: ['Version'],
  productType: ['Product Type Identifier'],
  units: ['Units'],
  proceeds: ['Developer Proceeds', 'Developer Proceeds (per unit)', 'Royalty Price'],
  startDate: ['Begin Date'],
  endDate: ['End Date'],
  customerCurrency: ['Customer Currency'],
  country: ['Country Code'],
  proceedsCurrency: ['Currency of Proceeds', 'Royalty Currency'],
  appleId: ['Apple Identifier'],
  customerPrice: ['Customer Price'],
  promoCode: ['Promo Code'],
  parentSku: ['Parent Identifier'],
  subscription: ['Subscription'],
  subscriptionPeriod: ['Period'],
  device: ['Device'],
};

export const REQUIRED_FIELDS = [
  'sku',
  'productType',
  'units',
  'proceeds',
  'startDate',
  'endDate',
  'customerCurrency',
  'proceedsCurrency',
  'customerPrice',
];

/** Other App Store Connect reports, each with a header that identifies it. Order matters. */
export const OTHER_REPORT_TYPES = [
  { name: 'subscriber', header: 'Subscriber ID' },
  { name: 'subscription', header: 'Active Standard Price Subscriptions' },
  { name: 'subscription event', header: 'Event' },
  { name: 'pre-order', header: 'Ordered' },
  { name: 'financial', header: 'Partner Share' },
];
