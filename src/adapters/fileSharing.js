import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export default {
  /** Offers `content` in the system's share sheet, as a UTF-8 file named `fileName`. */
  shareCsvFile: async (fileName, content) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    // The file stays in the cache: on Android the receiving app reads it after this resolves.
    await shareAsync(file.uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },
};
