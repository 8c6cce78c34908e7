import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {Button} from '../../../components/Button';
import {DiscardGuard} from '../../../components/DiscardGuard';
import {FormTextField} from '../../../components/FormTextField';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {ArchiveButton} from '../../../components/setup/ArchiveButton';
import {Row} from '../../../components/Stack';
import {NAME_MAX_LENGTH} from '../../../domain/limits';
import {useBottomInset} from '../../../hooks/useBottomInset';
import type {RouteDetail} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatCount} from '../../../utils/formatNumbers';
import type {RouteFormValues} from '../routeForm';
import {useRouteForm} from '../useRouteForm';
import {DriverField} from './DriverField';
import {type Interruption, InterruptRouteSheet} from './InterruptRouteSheet';
import {RouteStopsField} from './RouteStopsField';
import {WeekdaysField} from './WeekdaysField';

interface RouteFormProps {
  route?: RouteDetail;
  defaultValues: RouteFormValues;
}

export function RouteForm({route, defaultValues}: RouteFormProps): ReactElement {
  const bottomInset = useBottomInset();
  // Dragging a stop scrolls the list, which needs Reanimated's scroll view instead of ScrollBody.
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const {form, hasUnsavedChanges, submitForm, toggleArchived} = useRouteForm(defaultValues, route);
  const {errors, isSubmitting} = form.formState;
  const [interruption, setInterruption] = useState<Interruption | null>(null);

  function handleSave(): void {
    if (route?.isInProgress && form.getValues('driver')?.uid !== route.driverUid) {
      setInterruption({label: 'Reassign', applyChange: submitForm});
    } else {
      submitForm();
    }
  }

  function handleArchive(savedRoute: RouteDetail): void {
    if (savedRoute.isInProgress) {
      setInterruption({label: 'Archive', applyChange: () => toggleArchived(savedRoute)});
    } else {
      toggleArchived(savedRoute);
    }
  }

  return (
    <Screen
      title={route ? 'Edit route' : 'New route'}
      subtitle={formatCount(form.watch('machines').length, 'machine')}
      actions={
        <Button
          label="Save"
          variant="headerPrimary"
          isCompact
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }>
      {errors.root?.message ? (
        <View style={styles.error}>
          <Notice tone="danger" message={errors.root.message} />
        </View>
      ) : null}
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, {paddingBottom: bottomInset + spacing.lg}]}>
        {route?.archived && (
          <Notice tone="neutral" message="This route is archived, so its driver doesn’t see it." />
        )}
        <Row gap="md" isWrapping style={styles.fields}>
          <View style={styles.field}>
            <FormTextField
              control={form.control}
              name="name"
              label="Name"
              autoCapitalize="words"
              enterKeyHint="done"
              maxLength={NAME_MAX_LENGTH}
            />
          </View>
          <View style={styles.field}>
            <DriverField control={form.control} />
          </View>
        </Row>
        <WeekdaysField control={form.control} />
        <RouteStopsField control={form.control} scrollRef={scrollRef} />
        {route && (
          <ArchiveButton
            noun="route"
            isArchived={route.archived}
            onPress={() => handleArchive(route)}
          />
        )}
      </Animated.ScrollView>
      {route && interruption && (
        <InterruptRouteSheet
          route={route}
          interruption={interruption}
          onClose={() => setInterruption(null)}
        />
      )}
      <DiscardGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: {padding: spacing.lg, paddingBottom: 0},
  content: {gap: spacing.md, padding: spacing.lg},
  fields: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
});
