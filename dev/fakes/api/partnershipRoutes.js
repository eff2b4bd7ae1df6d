import { JPEG_BYTES } from "../adapters/photoFiles";

import { buildPage } from "./responses";

const INVITER = { displayName: "Sam Okafor" };

export const createPartnershipRoutes = (data) => ({
  "GET /partnership": () => ({
    partner: data.partner ?? null,
    invitation: data.invitation ?? null,
  }),
  "DELETE /partnership": () => {
    data.partner = null;
  },
  "POST /partnership/invitation": () => {
    data.invitation = { code: "K7MPX3QA", expiresAt: "2027-01-11T18:00:00Z" };
    return data.invitation;
  },
  "DELETE /partnership/invitation": () => {
    data.invitation = null;
  },
  "POST /partnership/invitation/preview": () => INVITER,
  "POST /partnership/invitation/accept": () => {
    data.partner = INVITER;
  },
  "GET /partnership/visits": () => buildPage(data.partnerVisits),
  "GET /partnership/photos/:id": () => JPEG_BYTES,
  "POST /partnership/reveals": () => {},
});
