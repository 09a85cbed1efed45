import { WIDGET_PALETTES } from '../../app/constants/widgetPalettes';
import { createWidgetConfig } from '../../app/domain/widgets/widgetConfig';
import { upsertWidgetConfig } from '../../app/services/database/widgetConfigs';
import { publishSnapshots } from '../../app/services/widgets/publishSnapshots';

// Every family and style, with long periods that a new account lacks and states with no figure.
const WIDGET_SET = [
  { family: 'large', style: 'summary' },
  { family: 'large', metric: 'gross' },
  {
    family: 'large',
    style: 'summary',
    metric: 'downloads',
    scope: 'LIFTLOG',
    period: 'last60Days',
  },
  { family: 'large', series: 'accumulative', scope: 'TIDES', period: 'lastYear' },
  { family: 'medium', style: 'summary' },
  { family: 'medium', series: 'accumulative', scope: 'TIDES' },
  { family: 'medium', period: 'last6Months', metric: 'downloads', scope: 'SOURDOUGH' },
  { family: 'medium', style: 'summary', metric: 'activeDevices' },
  { family: 'small', style: 'summary', period: 'yesterday' },
  { family: 'small', metric: 'downloads', period: 'last7Days', scope: 'LIFTLOG' },
  { family: 'small', metric: 'gross', series: 'accumulative', period: 'last6Months' },
  { family: 'small', period: 'yesterday' },
  { family: 'small', metric: 'rating', period: 'lifetime' },
  { family: 'small', style: 'summary', period: 'lifetime' },
  { family: 'small', style: 'summary', scope: 'REMOVED' },
  { family: 'circular', style: 'summary', metric: 'downloads', period: 'last7Days' },
  { family: 'circular', style: 'summary', period: 'lastYear' },
  { family: 'circular', style: 'summary', metric: 'rating' },
  { family: 'rectangular', style: 'summary' },
  { family: 'rectangular', style: 'summary', metric: 'activeDevices', period: 'last6Months' },
  { family: 'inline', style: 'summary', period: 'yesterday' },
];

let saveCount = 0;

/** Saves the widget set, in the next palette each time. */
export async function saveNextWidgetSet(services) {
  const paletteIndex = saveCount % WIDGET_PALETTES.length;
  saveCount += 1;
  await services.storage.write('settings', async (connection) => {
    for (const [index, overrides] of WIDGET_SET.entries()) {
      await upsertWidgetConfig(
        connection,
        createWidgetConfig({ ...overrides, id: `dev-${index}`, paletteIndex }),
      );
    }
  });
  await publishSnapshots(services);
}
