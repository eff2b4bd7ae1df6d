import { EMPTY_VISIT_CONTENT } from "../../constants/visits";
import { formatIsoDate } from "../dates";
import { isEquivalentProperty } from "../map/propertyIdentity";

import { formatListingFields } from "./listingFields";

export const VISIT_DRAFT_PREFIX = "visits/";

export const getVisitDraftKey = (visitId) => VISIT_DRAFT_PREFIX + visitId;

/**
 * Returns the editor's initial values for the saved visit `base`, or for a new visit to
 * `property` if `base` is null. The values include `base`, so a restored draft can be merged.
 */
export const buildVisitDraft = ({ id, base, property }) => {
  const content = base ?? {
    ...EMPTY_VISIT_CONTENT,
    property,
    visitedOn: formatIsoDate(new Date()),
  };
  return {
    ...content,
    id,
    base,
    listingAttributes: formatListingFields(content.listingAttributes),
    isPickerOpen: false,
  };
};

export const findNewVisitDraft = (drafts, property) =>
  drafts.find(
    (draft) =>
      draft.base === null && isEquivalentProperty(draft.property, property),
  );
