import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {DiscardGuard} from '../../../components/DiscardGuard';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {type Segment, SegmentedControl} from '../../../components/SegmentedControl';
import {countAssignedSlots, type SlotDraft} from '../../../domain/slotDrafts';
import {useToast} from '../../../hooks/useToast';
import {useAppNavigation} from '../../../navigation/rootStack';
import {setFormErrors} from '../../../services/errorMessages';
import type {Machine} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatCount} from '../../../utils/formatNumbers';
import {MACHINE_ERROR_MESSAGES, type MachineFormValues, machineSchema} from '../machineForm';
import {useSaveMachine} from '../useSaveMachine';
import {useSlotEditor} from '../useSlotEditor';
import {DetailsTab} from './DetailsTab';
import {SlotsTab} from './SlotsTab';

export type EditorTab = 'details' | 'slots';

const SEGMENTS: Segment<EditorTab>[] = [
  {value: 'details', label: 'Details'},
  {value: 'slots', label: 'Slots'},
];

interface MachineEditorProps {
  title: string;
  /** The machine to update. Without it, saving creates one. */
  machine?: Machine;
  /** Read once, so that a refetch cannot replace what is being edited. */
  values: MachineFormValues;
  initialTab: EditorTab;
}

function describeSlots(slots: readonly SlotDraft[]): string {
  return slots.length === 0
    ? 'No slots yet'
    : `${countAssignedSlots(slots)} of ${formatCount(slots.length, 'slot')} set up`;
}

export function MachineEditor({
  title,
  machine,
  values,
  initialTab,
}: MachineEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [initialValues] = useState(values);
  const [activeTab, setActiveTab] = useState(initialTab);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({resolver: zodResolver(machineSchema), defaultValues: initialValues});
  const slotEditor = useSlotEditor(form, initialValues.slots);
  const saveMachine = useSaveMachine(machine?.id, initialValues);
  const {errors, isDirty, isSubmitting} = form.formState;

  // Leaves only after the render that has turned the DiscardGuard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function showSaveError(error: unknown): void {
    setFormErrors(form, error, MACHINE_ERROR_MESSAGES);
    const invalidSlot = slotEditor.slots.find(
      (_slot, index) => form.getFieldState(`slots.${index}`).invalid,
    );
    if (invalidSlot) {
      slotEditor.selectSlot(invalidSlot.code);
      setActiveTab('slots');
    } else if (machineSchema.keyof().options.some(name => form.getFieldState(name).invalid)) {
      setActiveTab('details');
    }
  }

  const submitForm = form.handleSubmit(
    async validValues => {
      Keyboard.dismiss();
      try {
        const {name} = await saveMachine(validValues);
        showToast({message: `${name} saved`});
        setIsSaved(true);
      } catch (error) {
        showSaveError(error);
      }
    },
    () => setActiveTab('details'),
  );

  return (
    <Screen
      title={title}
      subtitle={describeSlots(slotEditor.slots)}
      actions={
        <Button
          label="Save"
          variant="headerPrimary"
          isCompact
          isLoading={isSubmitting}
          isDisabled={isSaved}
          onPress={submitForm}
        />
      }
      headerContent={
        <SegmentedControl segments={SEGMENTS} value={activeTab} onChange={setActiveTab} />
      }>
      {errors.root?.message ? (
        <View style={styles.error}>
          <Notice tone="danger" message={errors.root.message} />
        </View>
      ) : null}
      {activeTab === 'details' ? (
        <DetailsTab form={form} machine={machine} onNext={() => setActiveTab('slots')} />
      ) : (
        <SlotsTab form={form} editor={slotEditor} isNewMachine={!machine} />
      )}
      <DiscardGuard isDirty={isDirty && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
