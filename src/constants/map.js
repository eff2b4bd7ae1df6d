export const ZOOM_LEVELS = {
  min: 2,
  region: 10,
  city: 12,
  postcode: 14,
  street: 16,
  block: 16.5,
  address: 17,
  max: 19,
};

export const COUNTRY_CAMERA = { lat: 38.5, lng: -96, zoom: 2.1 };
