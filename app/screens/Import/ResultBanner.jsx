import { Banner } from '../../components/common/Banner';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';

export function ResultBanner({ importedCount, attemptedCount }) {
  return importedCount === attemptedCount ? (
    <Banner
      tone="accent"
      icon="check-circle"
      title={`Imported ${formatQuantity(importedCount, 'file')}`}
    />
  ) : (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={`Imported ${formatCount(importedCount)} of ${formatQuantity(attemptedCount, 'file')}`}
      text="The others changed nothing. Choose them again to finish."
    />
  );
}
