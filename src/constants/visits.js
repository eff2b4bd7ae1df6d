import { EMPTY_SCORES } from "./scores";

export const MAX_VISIT_COUNT = 1000;

export const MAX_PHOTO_COUNT = 30;

export const MAX_NOTE_LENGTH = 5000;

export const MAX_CAPTION_LENGTH = 200;

/** A new visit's content, apart from its `property` and `visitedOn`. */
export const EMPTY_VISIT_CONTENT = {
  note: "",
  scores: EMPTY_SCORES,
  overallOverride: null,
  status: "visited",
  listingAttributes: {
    price: null,
    bedroomCount: null,
    bathroomCount: null,
    squareFeet: null,
    monthlyHoaDues: null,
    url: "",
  },
  photos: [],
  coverPhotoId: null,
};

/** What the user is told when sync has had to reconcile two devices, by a visit's `notice`. */
export const VISIT_NOTICES = {
  notes_merged: {
    icon: "git-merge",
    label: "Notes combined",
    message: "This note was changed on two devices, so both texts were kept.",
  },
  overflow: {
    icon: "copy",
    label: "Second visit",
    message:
      "Your devices added more than one visit can hold, so the rest was kept here.",
  },
  deleted_elsewhere: {
    icon: "alert-circle",
    label: "Deleted elsewhere",
    message:
      "This visit was deleted on another device before your latest changes here had synced.",
  },
};
