import { useRef } from "react";
import { get, set, useForm } from "react-hook-form";

import { getErrorMessage } from "../utils/errors";
import { hideToast, showErrorToast } from "../utils/toast";

// Metro resolves @hookform/resolvers to CommonJS, which would bundle React Hook Form a second time.
const createResolver = (schema) => (values) => {
  const { data = {}, error } = schema.safeParse(values);
  const errors = {};
  for (const { path, code, message } of error?.issues ?? []) {
    const name = path.join(".");
    if (!get(errors, name)) set(errors, name, { type: code, message });
  }
  return { values: data, errors };
};

const listFieldErrors = (form, error) =>
  Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );

/**
 * React Hook Form with a zod `schema`, plus `submit` and `isSubmitting`. If `onSubmit` rejects,
 * the values stay and the error appears beside its field, or is passed to `onError`.
 */
export const useValidatedForm = ({
  schema,
  defaultValues,
  onSubmit,
  onError = showErrorToast,
}) => {
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const pendingSubmitRef = useRef(null);

  const validateAndSubmit = form.handleSubmit(async (values) => {
    // The error of an earlier attempt must not outlast a successful retry.
    hideToast();
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = listFieldErrors(form, error);
      if (fieldErrors.length === 0) onError(error);
      for (const [name, [fieldError]] of fieldErrors) {
        const message = getErrorMessage(fieldError);
        form.setError(name, { message }, { shouldFocus: true });
      }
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
