import { describeChange } from '../../domain/figureText';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

const CHANGE_APPEARANCES = {
  up: { tone: 'accent', icon: 'arrow-up-right' },
  down: { tone: 'negative', icon: 'arrow-down-right' },
  flat: { tone: 'neutral' },
};

/** The badge beside a figure: its change, or a "Partial" button. */
export function FigureBadge({ metric, figures, onPartialPress }) {
  const figure = figures.metrics[metric];
  if (figure.value !== null && figures.isPartial) {
    return (
      <Touchable label="Partial: see what is missing" hitSlop={12} onPress={onPartialPress}>
        <Pill text="Partial" tone="warning" />
      </Touchable>
    );
  }
  const change = describeChange(metric, figure);
  return change && <Pill text={change.text} {...CHANGE_APPEARANCES[change.direction]} />;
}
