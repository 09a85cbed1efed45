import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useTheme } from '../../context/ThemeContext';
import { createWidgetConfig, FAMILIES } from '../../domain/widgets/widgetConfig';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { showToast } from '../../store/sessionSlice';
import { selectWidgetConfigs } from '../../store/widgetConfigsSlice';
import { deleteWidget, saveWidget } from '../../store/widgetThunks';

import { ContentCard } from './ContentCard';
import { EditorPreview } from './EditorPreview';
import { PaletteCard } from './PaletteCard';
import { StyleCard } from './StyleCard';
import { useWidgetDraft } from './useWidgetDraft';

const FAMILY_OPTIONS = Object.entries(FAMILIES).map(([value, { label }]) => ({ value, label }));

export function WidgetEditorScreen({ route, navigation }) {
  const dispatch = useDispatch();
  const { hasTwoPanes } = useTheme();
  const savedConfigs = useSelector(selectWidgetConfigs);
  const [initialConfig] = useState(
    () => savedConfigs.find(({ id }) => id === route.params.configId) ?? createWidgetConfig(),
  );
  const draft = useWidgetDraft(initialConfig);
  const { config, changeConfig } = draft;
  const { allowLeaving, sheetProps } = useLeaveConfirmation(draft.isChanged);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function dispatchAndClose(action, toastText) {
    if (isSaving) return;
    setIsSaving(true);
    setIsConfirmingDelete(false);
    if (await dispatch(action)) {
      dispatch(showToast(toastText));
      allowLeaving();
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  }

  const preview = <EditorPreview config={config} />;
  const header = (
    <>
      <StackHeader
        title={config.id ? 'Edit widget' : 'New widget'}
        isModal
        trailing={
          <Button
            label="Save"
            isCompact
            isDisabled={!draft.isValid}
            onPress={() => dispatchAndClose(saveWidget(config), 'Widget style saved')}
          />
        }
      />
      {!hasTwoPanes && preview}
    </>
  );

  return (
    <Screen header={header} aside={hasTwoPanes && preview} isFullWidth={hasTwoPanes}>
      <SampleDataBanner />
      <ChipRow
        label="Size"
        options={FAMILY_OPTIONS}
        value={config.family}
        onChange={(family) => changeConfig({ family })}
      />
      <ContentCard config={config} onChange={changeConfig} />
      <StyleCard config={config} onChange={changeConfig} />
      <PaletteCard
        config={config}
        texts={draft.colorTexts}
        errors={draft.colorErrors}
        onChange={draft.changeColors}
      />
      {config.id && (
        <ListCard>
          {draft.isValid && (
            <ListRow
              leading={<IconBadge icon="copy" />}
              title="Duplicate"
              subtitle={
                draft.isChanged && 'The copy gets your changes; the original stays as it was'
              }
              hasChevron={false}
              onPress={() =>
                dispatchAndClose(saveWidget({ ...config, id: undefined }), 'Copy saved')
              }
            />
          )}
          <ListRow
            leading={<IconBadge icon="trash-2" tone="negative" />}
            title="Delete"
            titleColor="negative"
            hasChevron={false}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListCard>
      )}
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title="Delete this widget style?"
        message="Widgets that use it will ask you to choose another."
        confirmLabel="Delete style"
        onConfirm={() => dispatchAndClose(deleteWidget(config.id), 'Widget style deleted')}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Discard your changes?"
        message="This widget style hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
