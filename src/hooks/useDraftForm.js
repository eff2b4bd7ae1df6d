import { useEffect, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { showErrorToast } from "../utils/toast";

import { useServices } from "./useServices";
import { useValidatedForm } from "./useValidatedForm";

const SAVE_DELAY_MS = 300;

/**
 * A `useValidatedForm` whose values are kept on the phone under `draftKey` until `onSubmit`
 * resolves. Adds `hasDraft`, `saveDraft` (at once, as before the camera opens) and `discardDraft`.
 */
export const useDraftForm = ({
  draftKey,
  defaultValues,
  onSubmit,
  ...formOptions
}) => {
  const { draftStorage } = useServices();
  const [hasDraft, setHasDraft] = useState(
    draftStorage.getDraft(draftKey) !== undefined,
  );

  const writeDraft = async (values) => {
    try {
      await draftStorage.saveDraft(draftKey, values);
      setHasDraft(true);
    } catch {
      setHasDraft(false);
      showErrorToast({ code: "draft_storage_failed" });
    }
  };
  const scheduleWrite = useDebouncedCallback(writeDraft, SAVE_DELAY_MS, {
    maxWait: SAVE_DELAY_MS,
  });

  const discardDraft = () => {
    scheduleWrite.cancel();
    setHasDraft(false);
    return draftStorage.removeDraft(draftKey);
  };

  const form = useValidatedForm({
    ...formOptions,
    defaultValues: { ...defaultValues, ...draftStorage.getDraft(draftKey) },
    onSubmit: async (values) => {
      await onSubmit(values);
      await discardDraft();
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => scheduleWrite(values),
    });
    return () => {
      unsubscribe();
      scheduleWrite.flush();
    };
  }, [subscribe, scheduleWrite]);

  return {
    ...form,
    hasDraft,
    discardDraft,
    saveDraft: () => writeDraft(form.getValues()),
  };
};
