import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

import photoFiles from "./photoFiles";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const DIRECTORY = "photos/user";
const path = `${DIRECTORY}/photo.jpg`;
const bytes = new Uint8Array([0xff, 0xd8]);

const mockSourceImage = (size) => {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const file = new File(Paths.cache, "compressed.jpg");
      file.write(bytes);
      return { uri: file.uri, ...size };
    }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
};

const saveImage = () =>
  photoFiles.saveImage({
    sourceUri: "file:///picked.heic",
    path,
    maxEdgePixels: 1600,
  });

afterEach(() => photoFiles.removeDirectory(DIRECTORY));

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])("limits the longer edge of %j", async (size, expectedCalls) => {
  const { context } = mockSourceImage(size);

  await saveImage();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it("converts an image to JPEG", async () => {
  const { image } = mockSourceImage({ width: 800, height: 600 });

  await saveImage();

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: "jpeg",
    compress: 0.8,
  });
});

it("keeps a PNG's transparency only on Android, where JPEG would make it black", async () => {
  mockSourceImage({ width: 800, height: 600 });

  const { format } = await photoFiles.saveImage({
    sourceUri: "file:///plan.png",
    path,
    maxEdgePixels: 1600,
  });

  expect(format).toBe(Platform.select({ android: "png", ios: "jpeg" }));
});

it("moves the compressed image from the cache to the document directory", async () => {
  mockSourceImage({ width: 800, height: 600 });

  const { uri } = await saveImage();

  expect(uri).toBe(`${Paths.document.uri}photos/user/photo.jpg`);
  expect(await new File(uri).bytes()).toEqual(bytes);
  expect(new File(Paths.cache, "compressed.jpg").exists).toBe(false);
});

it("releases the native objects when saving fails", async () => {
  const { context, image } = mockSourceImage({ width: 800, height: 600 });
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(saveImage()).rejects.toThrow("ENOSPC");

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

it("lists a file once after it is saved twice", async () => {
  await photoFiles.saveBytes({ bytes, path });
  const { uri } = await photoFiles.saveBytes({ bytes, path });

  const files = await photoFiles.listFiles(DIRECTORY);

  expect(files.map((file) => [file.name, file.uri])).toEqual([
    ["photo.jpg", uri],
  ]);
});

it.each([
  ["removeFile", path],
  ["removeDirectory", DIRECTORY],
])("lists nothing after %s", async (methodName, removedPath) => {
  await photoFiles.saveBytes({ bytes, path });

  await photoFiles[methodName](removedPath);

  expect(await photoFiles.listFiles(DIRECTORY)).toEqual([]);
});
