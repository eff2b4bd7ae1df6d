export const createFakePhotoPicker = () => ({
  requestCameraPermission: jest.fn(async () => true),
  openPermissionSettings: jest.fn(),
  pickFromCamera: jest.fn(async () => ["file:///cache/camera.jpg"]),
  pickFromLibrary: jest.fn(async () => ["file:///cache/library.jpg"]),
  getPendingUris: jest.fn(async () => []),
});
