// Keeps files in the browser's Cache Storage, which survives a reload.
const JPEG_OPTIONS = { type: "image/jpeg", quality: 0.8 };

const openCache = () => caches.open("preview-documents");

const saveBlob = async (path, blob) => {
  await (await openCache()).put(`/${path}`, new Response(blob));
  return URL.createObjectURL(blob);
};

const readBlob = async (uri) => (await fetch(uri)).blob();

const listRequests = async (cache, directoryPath) =>
  (await cache.keys()).filter(({ url }) =>
    new URL(url).pathname.startsWith(`/${directoryPath}/`),
  );

export default {
  listFiles: async (path) => {
    const cache = await openCache();
    const readFile = async (request) => ({
      name: request.url.split("/").at(-1),
      uri: URL.createObjectURL(await (await cache.match(request)).blob()),
    });
    return Promise.all((await listRequests(cache, path)).map(readFile));
  },

  saveImage: async ({ sourceUri, path, maxEdgePixels }) => {
    const bitmap = await createImageBitmap(await readBlob(sourceUri), {
      imageOrientation: "from-image",
    });
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return {
      uri: await saveBlob(path, await canvas.convertToBlob(JPEG_OPTIONS)),
      width,
      height,
    };
  },

  saveBytes: async ({ bytes, path }) => ({
    uri: await saveBlob(path, new Blob([bytes], { type: JPEG_OPTIONS.type })),
  }),

  createUploadPart: readBlob,

  removeFile: async (path) => (await openCache()).delete(`/${path}`),

  removeDirectory: async (path) => {
    const cache = await openCache();
    await Promise.all(
      (await listRequests(cache, path)).map((request) => cache.delete(request)),
    );
  },
};
