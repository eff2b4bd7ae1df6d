import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

const JPEG_QUALITY = 0.8;

/** The move is the last step of a save, so a file at `path` is always complete. */
const moveToDocuments = async (cachedFile, path) => {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await cachedFile.move(file, { overwrite: true });
  return file.uri;
};

// Android's JPEG encoder turns transparent pixels black, which would erase a floor plan.
const selectFormat = (sourceUri) =>
  Platform.OS === "android" && /\.png$/i.test(sourceUri)
    ? SaveFormat.PNG
    : SaveFormat.JPEG;

const compressImage = async (sourceUri, maxEdgePixels, format) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage;
  let resizedImage;
  try {
    // Decoding applies the EXIF orientation, so only now is the longer edge known.
    uprightImage = await context.renderAsync();
    const edge = uprightImage.width >= uprightImage.height ? "width" : "height";
    if (uprightImage[edge] > maxEdgePixels) {
      resizedImage = await context
        .resize({ [edge]: maxEdgePixels })
        .renderAsync();
    }
    return await (resizedImage ?? uprightImage).saveAsync({
      format,
      compress: JPEG_QUALITY,
    });
  } finally {
    [context, uprightImage, resizedImage].forEach((nativeObject) =>
      nativeObject?.release(),
    );
  }
};

/** Every `path` is relative to the document directory, which the system never purges. */
export default {
  listFiles: async (path) => {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list() : [];
  },

  saveImage: async ({
    sourceUri,
    path,
    maxEdgePixels,
    format = selectFormat(sourceUri),
  }) => {
    const { uri, width, height } = await compressImage(
      sourceUri,
      maxEdgePixels,
      format,
    );
    return {
      uri: await moveToDocuments(new File(uri), path),
      width,
      height,
      format,
    };
  },

  saveBytes: async ({ bytes, path }) => {
    const cachedFile = new File(Paths.cache, Paths.basename(path));
    cachedFile.write(bytes);
    return { uri: await moveToDocuments(cachedFile, path) };
  },

  /** React Native's FormData streams a part of this shape from disk. */
  createUploadPart: async (uri) => ({
    uri,
    name: "photo.jpg",
    type: "image/jpeg",
  }),

  removeFile: async (path) => new File(Paths.document, path).delete(),

  removeDirectory: async (path) => {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
