import pLimit from "p-limit";

import DeviceError from "../DeviceError";

const MAX_EDGE_PIXELS = { full: 1600, thumbnail: 480 };

export const getPhotoDirectory = (userId) => `photos/${userId}`;

export const getPhotoFileName = (photoId, size) => `${photoId}.${size}.jpg`;

/**
 * One user's photo files, in the sizes "full" and "thumbnail". A file's path follows from its
 * photo's id, so no record holds an absolute path, which iOS changes when it updates the app.
 */
export const loadPhotoStore = async ({
  userId,
  api,
  adapters: { photoFiles, createId },
}) => {
  const directory = getPhotoDirectory(userId);
  const files = await photoFiles.listFiles(directory);
  const urisByName = new Map(files.map(({ name, uri }) => [name, uri]));
  // One file at a time, because a decoded camera image takes tens of megabytes.
  const runExclusively = pLimit(1);
  let isErased = false;

  const getUri = (photoId, size) =>
    urisByName.get(getPhotoFileName(photoId, size));

  const saveFile = (photoId, size, writeFile) =>
    runExclusively(async () => {
      if (isErased)
        throw new DeviceError("signed_out", "The photo store is erased.");
      const name = getPhotoFileName(photoId, size);
      const file = await writeFile(`${directory}/${name}`);
      urisByName.set(name, file.uri);
      return file;
    });

  const saveImage = (photoId, size, { uri, format }) =>
    saveFile(photoId, size, (path) =>
      photoFiles.saveImage({
        sourceUri: uri,
        format,
        path,
        maxEdgePixels: MAX_EDGE_PIXELS[size],
      }),
    );

  return {
    getUri,

    listPhotoIds: () => [
      ...new Set([...urisByName.keys()].map((name) => name.split(".")[0])),
    ],

    /** Compresses the image at `sourceUri`, which may be in a purgeable cache, into a new photo. */
    importPhoto: async (sourceUri) => {
      const id = createId();
      try {
        const image = await saveImage(id, "full", { uri: sourceUri });
        await saveImage(id, "thumbnail", image);
        return {
          id,
          width: image.width,
          height: image.height,
          takenAt: new Date().toISOString(),
          room: "",
          caption: "",
        };
      } catch (cause) {
        throw new DeviceError(
          "photo_import_failed",
          `Importing ${sourceUri} failed.`,
          { cause },
        );
      }
    },

    /** Like `getUri`, but downloads a file that this phone lacks. */
    loadUri: async ({ photoId, size, url }) => {
      if (!getUri(photoId, size)) {
        const bytes = await api.downloadPhoto({ photoId, size, url });
        await saveFile(photoId, size, (path) =>
          photoFiles.saveBytes({ bytes, path }),
        );
      }
      return getUri(photoId, size);
    },

    createUploadPart: async (photoId) => {
      const uri = getUri(photoId, "full");
      if (!uri)
        throw new DeviceError(
          "photo_missing",
          `Photo ${photoId} has no full-size file.`,
        );
      return photoFiles.createUploadPart(uri);
    },

    removePhoto: async (photoId) => {
      for (const size of Object.keys(MAX_EDGE_PIXELS)) {
        const name = getPhotoFileName(photoId, size);
        if (urisByName.delete(name))
          await photoFiles.removeFile(`${directory}/${name}`);
      }
    },

    erase: () => {
      isErased = true;
      return runExclusively(() => photoFiles.removeDirectory(directory));
    },
  };
};
