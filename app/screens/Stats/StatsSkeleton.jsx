import { range } from 'd3-array';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { Columns } from '../../components/common/Columns';
import { Skeleton } from '../../components/common/Skeleton';
import { useTheme } from '../../context/ThemeContext';

import { CardGrid, WIDE_COLUMN_WEIGHTS } from './CardGrid';

export function StatsSkeleton() {
  const { isWide, hasTwoPanes } = useTheme();
  return (
    <>
      <Columns weights={WIDE_COLUMN_WEIGHTS}>
        <Card accessible aria-label="Loading figures" aria-busy style={styles.card}>
          <Skeleton width={110} height={22} />
          <Skeleton width={170} height={40} />
          <Skeleton height={isWide ? 280 : 128} />
        </Card>
        {hasTwoPanes && (
          <Card style={styles.card}>
            {range(6).map((index) => (
              <Skeleton key={index} height={index === 0 ? 22 : 54} />
            ))}
          </Card>
        )}
      </Columns>
      <CardGrid>
        {range(4).map((index) => (
          <Card key={index} style={styles.card}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="50%" height={24} />
            <Skeleton height={24} />
          </Card>
        ))}
      </CardGrid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10 },
});
