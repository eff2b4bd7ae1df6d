import linkSharing from "../../../src/adapters/linkSharing";

export default {
  copyLink: linkSharing.copyLink,
  // A desktop browser has no share sheet, so the preview opens what the recipient would see.
  sendLink: async (url) => window.open(url, "_blank", "noopener"),
};
