import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";

import { getErrorMessage } from "../utils/errors";
import { showErrorToast } from "../utils/toast";

const showSubmitError = (form, error) => {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  if (fieldErrors.length === 0) showErrorToast(error);
  fieldErrors.forEach(([name, [fieldError]]) =>
    form.setError(
      name,
      { message: getErrorMessage(fieldError) },
      { shouldFocus: true },
    ),
  );
};

/**
 * React Hook Form with a zod `schema`, plus `submit` and `isSubmitting`. If `onSubmit` rejects,
 * the values stay and the error appears beside its field, or as a toast.
 */
export const useValidatedForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const pendingSubmitRef = useRef(null);

  const validateAndSubmit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  // The keyboard's return key stays enabled while the submit button is busy.
  const submit = () => {
    pendingSubmitRef.current ??= validateAndSubmit().finally(() => {
      pendingSubmitRef.current = null;
    });
    return pendingSubmitRef.current;
  };

  return { ...form, submit, isSubmitting: form.formState.isSubmitting };
};
