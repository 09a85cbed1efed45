import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../utils/formatDates';

function listNotes(rateTables) {
  const [earliest, newest] = [rateTables[0], rateTables.at(-1)].map(({ date }) => formatDate(date));
  return [
    {
      icon: 'clock',
      title: 'Days are Pacific time',
      text: 'Apple’s reports run from midnight to midnight in California and arrive by about 8:00 the next morning. App Store Connect’s dashboard uses UTC by default, so its daily figures differ.',
    },
    {
      icon: 'download',
      title: 'Downloads are first downloads',
      text: 'A download is the first time someone gets an app or a bundle. Updates, re-downloads and in-app purchases don’t count.',
    },
    {
      icon: 'dollar-sign',
      title: 'Gross revenue and proceeds',
      text: 'Gross revenue is what customers paid. Proceeds are what’s left for you after tax and Apple’s commission.',
    },
    {
      icon: 'corner-up-left',
      title: 'Refunds are deducted',
      text: 'A refund is taken off on the day it’s made, so a day can be negative. Apple gives no way to total partial refunds, so they count as zero.',
    },
    {
      icon: 'repeat',
      title: 'Conversions are estimates',
      text: `Each sale is converted at a monthly reference rate built into Takings. The rates run from ${earliest} to ${newest}, and older sales use the earliest ones. Apple pays at its own rates.`,
    },
    {
      icon: 'pie-chart',
      title: 'Partial means days are missing',
      text: 'Missing days are left out, never counted as zero. Weekly and monthly reports count when they lie wholly inside the period. Yearly reports count toward Lifetime only.',
    },
  ];
}

export function FigureNotesScreen() {
  const { ratesSource } = useServices();
  return (
    <Screen header={<StackHeader title="How figures are worked out" />}>
      <SampleDataBanner />
      <ListCard>
        {listNotes(ratesSource.listTables()).map(({ icon, title, text }) => (
          <View key={title} style={styles.note}>
            <IconBadge icon={icon} />
            <View style={styles.texts}>
              <AppText role="heading" weight="semiBold">
                {title}
              </AppText>
              <AppText variant="secondary" color="secondaryText">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
