import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { HEX_COLOR_ERROR, parseHexColor } from '../../domain/widgets/colors';
import { applyConfigChanges, FAMILIES } from '../../domain/widgets/widgetConfig';

const COLOR_NAMES = ['background', 'accent'];

const pickColors = ({ background, accent }) => ({ background, accent });

/** The config being edited. It is always valid: a colour changes only once its text parses. */
export function useWidgetDraft(initialConfig) {
  const [config, setConfig] = useState(initialConfig);
  const [colorTexts, setColorTexts] = useState(pickColors(initialConfig));

  const invalidNames = FAMILIES[config.family].isLockScreen
    ? []
    : COLOR_NAMES.filter((name) => !parseHexColor(colorTexts[name]));

  function changeColors(texts) {
    setColorTexts({ ...colorTexts, ...texts });
    const colors = Object.entries(texts).map(([name, text]) => [
      name,
      parseHexColor(text) ?? config[name],
    ]);
    setConfig({ ...config, ...Object.fromEntries(colors) });
  }

  return {
    config,
    colorTexts,
    colorErrors: Object.fromEntries(invalidNames.map((name) => [name, HEX_COLOR_ERROR])),
    isValid: invalidNames.length === 0,
    isChanged: invalidNames.length > 0 || !shallowEqual(config, initialConfig),
    changeConfig: (changes) => setConfig(applyConfigChanges(config, changes)),
    changeColors,
  };
}
