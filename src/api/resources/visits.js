import * as z from "zod";

import {
  PaginatedVisitList,
  Photo,
  Visit,
  VisitConflict,
  VisitManifest,
} from "../generated/schemas";

const UPLOAD_TIMEOUT_MS = 120_000;

// The signature tells an image from a Wi-Fi sign-in page that also answers 200.
const JpegBytes = z
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8);

const buildFormData = (fields) => {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    formData.append(name, value),
  );
  return formData;
};

export const createVisitsApi = (sendRequest) => ({
  getVisitManifest: () =>
    sendRequest({ url: "/visits/manifest", schema: VisitManifest }),

  /** Takes at most 50 `visitIds`, which is one page. */
  listVisits: (visitIds) =>
    sendRequest({
      url: "/visits",
      params: { ids: visitIds.join(",") },
      schema: PaginatedVisitList,
    }),

  /** Resolves with the server's `visit`, and `isConflict` if the mutation's base was stale. */
  sendVisitMutation: async (data) => {
    try {
      const visit = await sendRequest({
        method: "POST",
        url: "/visits",
        data,
        schema: Visit,
      });
      return { visit, isConflict: false };
    } catch (error) {
      if (error.code !== "visit_conflict") throw error;
      return { visit: VisitConflict.parse(error.body).visit, isConflict: true };
    }
  },

  deleteVisit: (visitId) =>
    sendRequest({ method: "DELETE", url: `/visits/${visitId}` }),

  reorderVisits: (visitIds) =>
    sendRequest({ method: "PUT", url: "/visits/order", data: { visitIds } }),

  uploadPhoto: ({ id, visitId, takenAt, room, caption, file }) =>
    sendRequest({
      method: "POST",
      url: "/photos",
      data: buildFormData({ id, visitId, takenAt, room, caption, file }),
      timeout: UPLOAD_TIMEOUT_MS,
      schema: Photo,
    }),

  /** `url` is for a photo that the user may read but does not own. */
  downloadPhoto: ({ photoId, size, url = `/photos/${photoId}` }) =>
    sendRequest({
      url,
      params: { size },
      responseType: "arraybuffer",
      schema: JpegBytes,
    }),

  deletePhoto: (photoId) =>
    sendRequest({ method: "DELETE", url: `/photos/${photoId}` }),
});
