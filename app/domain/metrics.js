/** `isSampleOnly` metrics are not in sales reports. They are means, and exist in demo mode only. */
export const METRICS = {
  proceeds: { label: 'Proceeds', unit: 'money', isSampleOnly: false },
  downloads: { label: 'Downloads', unit: 'count', isSampleOnly: false },
  gross: { label: 'Gross revenue', unit: 'money', isSampleOnly: false },
  activeDevices: { label: 'Active devices', unit: 'count', isSampleOnly: true },
  rating: { label: 'Average rating', unit: 'rating', isSampleOnly: true },
};

export const METRIC_IDS = Object.keys(METRICS);

export const UNAVAILABLE_TEXT = 'Not available for live accounts';
