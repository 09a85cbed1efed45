import { Fragment, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconBadge } from '../../components/common/IconBadge';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { TabHeader } from '../../components/common/TabHeader';
import { ReadErrorCard } from '../../components/figures/ReadErrorCard';
import { SyncStatus } from '../../components/figures/SyncStatus';
import { FAMILIES, STARTER_CONFIGS } from '../../domain/widgets/widgetConfig';
import { useSnapshots } from '../../hooks/useSnapshots';
import { showToast } from '../../store/sessionSlice';
import { selectWidgetConfigs } from '../../store/widgetConfigsSlice';
import { saveWidget } from '../../store/widgetThunks';

import { GuideSheet } from './GuideSheet';
import { WidgetGallery } from './WidgetGallery';

const SECTIONS = [
  { title: 'Home Screen', isLockScreen: false },
  { title: 'Lock Screen', isLockScreen: true },
];

function Starters() {
  const dispatch = useDispatch();
  const { snapshots, isError, refetch } = useSnapshots(STARTER_CONFIGS);

  async function addStarter(_, index) {
    if (await dispatch(saveWidget(STARTER_CONFIGS[index])))
      dispatch(showToast('Widget style saved'));
  }

  return (
    <>
      <EmptyState
        icon="grid"
        title="No widget styles yet"
        text="Tap one below to save it, or + to design your own."
      />
      {isError ? (
        <ReadErrorCard onRetry={refetch} />
      ) : (
        <WidgetGallery snapshots={snapshots} actionLabel="Add" onPress={addStarter} />
      )}
    </>
  );
}

function SavedWidgets({ configs, onEdit }) {
  const { snapshots, isError, refetch } = useSnapshots(configs);
  if (isError) return <ReadErrorCard onRetry={refetch} />;
  return SECTIONS.map(({ title, isLockScreen }) => {
    const isInSection = ({ family }) => FAMILIES[family].isLockScreen === isLockScreen;
    return (
      configs.some(isInSection) && (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <WidgetGallery
            snapshots={snapshots?.filter(isInSection)}
            actionLabel="Edit"
            onPress={({ configId }) => onEdit(configId)}
          />
        </Fragment>
      )
    );
  });
}

export function WidgetsScreen({ navigation }) {
  const configs = useSelector(selectWidgetConfigs);
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const openEditor = (configId) => navigation.navigate('WidgetEditor', { configId });
  const header = (
    <TabHeader
      title="Widgets"
      subtitle="Design here, then add to your screens"
      trailing={
        <IconButton label="New widget" icon="plus" variant="primary" onPress={() => openEditor()} />
      }
    />
  );
  return (
    <Screen isTab isFullWidth header={header}>
      <SampleDataBanner />
      <SyncStatus />
      {configs.length === 0 ? <Starters /> : <SavedWidgets configs={configs} onEdit={openEditor} />}
      <ListCard>
        <ListRow
          leading={<IconBadge icon="smartphone" />}
          title="How to add a widget"
          subtitle="Put a saved style on your Home or Lock Screen"
          onPress={() => setIsGuideVisible(true)}
        />
      </ListCard>
      <GuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </Screen>
  );
}
