import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';

export function ReadErrorCard({ onRetry }) {
  return (
    <Card>
      <EmptyState
        icon="alert-triangle"
        tone="negative"
        title="Your figures couldn’t be read"
        text="Nothing has been deleted. Try again, or restart Takings."
      >
        <Button label="Try again" isCompact onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
