/** Feather icon names. */
export const METRIC_ICONS = {
  proceeds: 'dollar-sign',
  downloads: 'download',
  gross: 'shopping-bag',
  activeDevices: 'smartphone',
  rating: 'star',
};
