import textSharing from "../../../src/adapters/textSharing";

export default {
  copyText: textSharing.copyText,
  // A desktop browser has no share sheet, so the preview shows what the recipient would see.
  shareText: async (text) => {
    if (URL.canParse(text)) window.open(text, "_blank", "noopener");
    else window.alert(text);
  },
};
