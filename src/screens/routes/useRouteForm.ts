import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {useArchiveWithUndo} from '../../hooks/useArchiveWithUndo';
import {useClientId} from '../../hooks/useClientId';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/rootStack';
import {getErrorMessage} from '../../services/errorMessages';
import {
  type RouteDetail,
  useCreateRouteMutation,
  useUpdateRouteMutation,
} from '../../services/generatedApi';
import {getRouteChanges, getRouteInput, type RouteFormValues, routeSchema} from './routeForm';

const ERROR_MESSAGES = {does_not_exist: 'That driver is no longer active. Choose another one.'};

interface RouteFormState {
  form: UseFormReturn<RouteFormValues>;
  hasUnsavedChanges: boolean;
  submitForm: () => Promise<void>;
  toggleArchived: (route: RouteDetail) => Promise<void>;
}

/** Closes the editor once a request leaves nothing unsaved. Without `route`, a save creates one. */
export function useRouteForm(defaultValues: RouteFormValues, route?: RouteDetail): RouteFormState {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {clientId} = useClientId();
  const [createRoute] = useCreateRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();
  // A refetch changes `defaultValues`, but the form keeps those of its first render.
  const [initialValues] = useState(defaultValues);
  const form = useForm({resolver: zodResolver(routeSchema), defaultValues});
  const {isDirty} = form.formState;
  const [isSaved, setIsSaved] = useState(false);

  // Navigates after the render that turns the DiscardGuard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async values => {
    const {error} = await (route
      ? updateRoute({
          id: route.id,
          patchedRouteUpdateRequest: getRouteChanges(initialValues, values),
        })
      : createRoute({routeInputRequest: {id: clientId, ...getRouteInput(values)}}));
    if (error) {
      form.setError('root', {message: getErrorMessage(error, ERROR_MESSAGES)});
      return;
    }
    showToast({message: `${values.name} saved`});
    setIsSaved(true);
  });

  const toggleArchived = useArchiveWithUndo(async (id, archived) => {
    await updateRoute({id, patchedRouteUpdateRequest: {archived}}).unwrap();
    setIsSaved(!isDirty);
  });

  return {form, hasUnsavedChanges: isDirty && !isSaved, submitForm, toggleArchived};
}
