import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {useArchiveWithUndo} from '../../hooks/useArchiveWithUndo';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/rootStack';
import {getErrorMessage} from '../../services/errorMessages';
import {
  type RouteDetail,
  useCreateRouteMutation,
  useUpdateRouteMutation,
} from '../../services/generatedApi';
import {getRouteInput, type RouteFormValues, routeSchema} from './routeForm';

const ERROR_MESSAGES = {does_not_exist: 'That driver is no longer active. Choose another one.'};

interface RouteFormState {
  form: UseFormReturn<RouteFormValues>;
  hasUnsavedChanges: boolean;
  submitForm: () => Promise<void>;
  toggleArchived: (route: RouteDetail) => Promise<void>;
}

/** Closes the editor after a save, an archive or a restore. Without `route`, a save creates one. */
export function useRouteForm(defaultValues: RouteFormValues, route?: RouteDetail): RouteFormState {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [createRoute] = useCreateRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();
  const form = useForm({resolver: zodResolver(routeSchema), defaultValues});
  const [isSaved, setIsSaved] = useState(false);

  // Navigates after the render that turns the DiscardGuard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async values => {
    const input = getRouteInput(values);
    const {error} = await (route
      ? updateRoute({id: route.id, patchedRouteInputRequest: input})
      : createRoute({routeInputRequest: input}));
    if (error) {
      form.setError('root', {message: getErrorMessage(error, ERROR_MESSAGES)});
      return;
    }
    showToast({message: `${values.name} saved`});
    setIsSaved(true);
  });

  const toggleArchived = useArchiveWithUndo(async (id, archived) => {
    await updateRoute({id, patchedRouteInputRequest: {archived}}).unwrap();
    setIsSaved(true);
  });

  return {form, hasUnsavedChanges: form.formState.isDirty && !isSaved, submitForm, toggleArchived};
}
