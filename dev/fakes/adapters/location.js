export const createFakeLocation = () => ({
  requestPermission: jest.fn(async () => true),
  getPosition: jest.fn(async () => ({ lat: 37.7687, lng: -122.4465 })),
  watchPosition: jest.fn(() => () => {}),
  openSettings: jest.fn(),
});
