import { range } from 'd3-array';
import { StyleSheet } from 'react-native';

import { CardGrid } from './CardGrid';
import { Card } from '../../components/common/Card';
import { Skeleton } from '../../components/common/Skeleton';
import { useTheme } from '../../context/ThemeContext';

export function StatsSkeleton() {
  const { isWide } = useTheme();
  return (
    <>
      <Card accessible aria-label="Loading figures" aria-busy style={styles.card}>
        <Skeleton width={110} height={22} />
        <Skeleton width={170} height={40} />
        <Skeleton height={isWide ? 280 : 128} />
      </Card>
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
  card: { gap: 10 },
});
