import { Buffer } from "node:buffer";
import { posix } from "node:path";

/** A complete JPEG of one gray pixel, which the real server accepts. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from(
    "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
    "base64",
  ),
);

/** Records which paths exist. Every file holds JPEG_BYTES. */
export const createFakePhotoFiles = () => {
  const paths = new Set();
  let documentUri = "file:///documents/";

  const saveFile = async ({ path }) => {
    paths.add(path);
    return { uri: documentUri + path, width: 1600, height: 1200 };
  };
  const listPaths = (directoryPath) =>
    [...paths].filter((path) => posix.dirname(path) === directoryPath);

  return {
    paths,
    moveDocumentDirectory: (uri) => {
      documentUri = uri;
    },

    saveImage: saveFile,
    saveBytes: saveFile,
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => ({
        name: posix.basename(path),
        uri: documentUri + path,
      })),
    createUploadPart: async (uri) => {
      if (!paths.has(uri.replace(documentUri, "")))
        throw new Error(`${uri} does not exist.`);
      return new Blob([JPEG_BYTES], { type: "image/jpeg" });
    },
    removeFile: async (path) => paths.delete(path),
    removeDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => paths.delete(path)),
  };
};
