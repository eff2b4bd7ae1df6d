import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "react-redux";
import * as z from "zod";

import { MAX_NOTE_LENGTH } from "../../constants/visits";
import { selectVisit } from "../../redux/visitsSlice";
import { createTextSchema } from "../../utils/validation";
import { listingFieldsSchema } from "../../utils/visits/listingFields";
import {
  buildVisitDraft,
  findNewVisitDraft,
  getVisitDraftKey,
  VISIT_DRAFT_PREFIX,
} from "../../utils/visits/visitDrafts";
import { useDraftForm } from "../useDraftForm";
import { useServices } from "../useServices";

import { useVisitActions } from "./useVisits";

const visitFormSchema = z.looseObject({
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  listingAttributes: listingFieldsSchema,
});

// Read once: a sync that changes the visit must not move the merge base of an open editor.
const useInitialValues = ({ visitId, property }) => {
  const store = useStore();
  const { adapters, draftStorage } = useServices();
  const [initialValues] = useState(() => {
    const drafts = draftStorage.listDrafts(VISIT_DRAFT_PREFIX);
    const id =
      visitId ?? findNewVisitDraft(drafts, property)?.id ?? adapters.createId();
    const base = selectVisit(store.getState(), id) ?? null;
    return buildVisitDraft({ id, base, property });
  });
  return initialValues;
};

/**
 * The draft form of the visit or draft `visitId`, or of a new visit to `property`.
 * `onSaved(visitId)` runs once the visit is on disk.
 */
export const useVisitForm = ({ visitId, property, onSaved }) => {
  const navigation = useNavigation();
  const { saveVisit } = useVisitActions();
  const initialValues = useInitialValues({ visitId, property });

  const form = useDraftForm({
    draftKey: getVisitDraftKey(initialValues.id),
    schema: visitFormSchema,
    defaultValues: initialValues,
    onSubmit: async ({ id, base, ...content }) =>
      onSaved(await saveVisit({ id, base, content })),
  });

  // Opening the camera writes a draft even if nothing has changed.
  const discardUnchangedDraft = useEffectEvent(() => {
    const isUnchanged =
      JSON.stringify(form.getValues()) === JSON.stringify(initialValues);
    if (isUnchanged) form.discardDraft();
  });
  useEffect(
    () => navigation.addListener("beforeRemove", () => discardUnchangedDraft()),
    [navigation],
  );

  return form;
};
