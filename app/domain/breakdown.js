import { sum } from 'd3-array';
import countryNames from 'i18n-iso-countries/langs/en.json';

export const DIMENSIONS = {
  app: { label: 'Apps', columnTitle: 'App' },
  country: { label: 'Countries', columnTitle: 'Country' },
  product: { label: 'Products', columnTitle: 'Product' },
  device: { label: 'Devices', columnTitle: 'Device' },
};

const PRODUCT_KIND_LABELS = {
  app: 'App',
  purchase: 'In-app purchase',
  subscription: 'Subscription',
};

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

// The names that customers see on the App Store, where the ISO 3166 name is another.
const STOREFRONT_NAMES = {
  CN: 'China mainland',
  FM: 'Micronesia',
  GM: 'Gambia',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  RU: 'Russia',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VG: 'British Virgin Islands',
};

function describeCountry(code) {
  // An entry is a name, or a list whose first item is the usual name.
  const [isoName] = [countryNames.countries[code]].flat();
  if (!isoName) return { name: code || 'Unknown country' };
  const flag = [...code]
    .map((letter) => String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET))
    .join('');
  return { name: STOREFRONT_NAMES[code] ?? isoName, flag };
}

/**
 * Adds `name`, `share` and what else each row shows to `{ key, value }` totals. A share is of the
 * positive total, so a row that is net refunds has none.
 */
export function describeBreakdown({ dimension, totals, apps, products }) {
  const appNames = new Map(apps.map((app) => [app.sku, app.name]));
  const productsByKey = new Map(products.map((product) => [product.key, product]));
  const describeKey = {
    app: (sku) => ({ name: appNames.get(sku), appSku: sku, appName: appNames.get(sku) }),
    country: describeCountry,
    device: (device) => ({ name: device || 'Unknown device' }),
    product: (key) => {
      const { appSku, kind, title } = productsByKey.get(key);
      const appName = appNames.get(appSku);
      const kindLabel = PRODUCT_KIND_LABELS[kind];
      return kind === 'app'
        ? { name: appName, detail: kindLabel, appSku, appName }
        : { name: title, detail: `${kindLabel} · ${appName}`, appSku, appName };
    },
  }[dimension];

  const positiveTotal = sum(totals, ({ value }) => Math.max(value, 0));
  return totals.map(({ key, value }) => ({
    key,
    value,
    share: value > 0 ? value / positiveTotal : null,
    ...describeKey(key),
  }));
}
