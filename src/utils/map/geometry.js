// A point is `{ lat, lng }`, and a camera is a point with a `zoom`.
import { formatNumber } from "../text";

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_FOOT = 0.3048;
const TILE_SIZE = 512;

export const METERS_PER_MILE = 1609.344;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;
const roundCoordinate = (degrees) => Number(degrees.toFixed(5));

/** A map that was panned around the globe reports longitudes beyond ±180. */
export const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

/** Returns the great-circle distance, by the haversine formula. */
export const computeDistanceMeters = (start, end) => {
  const latTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  const lngScale =
    Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat));
  return (
    2 *
    EARTH_RADIUS_METERS *
    Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)))
  );
};

/** Returns "120 ft", "0.4 mi" or "1,250 mi". */
export const formatDistance = (meters) => {
  const feet = Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10);
  if (feet < 1000) return `${feet} ft`;
  const miles = meters / METERS_PER_MILE;
  return `${miles < 10 ? miles.toFixed(1) : formatNumber(Math.round(miles))} mi`;
};

const getPixelsPerRadian = (zoom) => (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);

/** Returns the Web Mercator position of a point at `zoom`, in screen points. */
export const projectPoint = ({ lat, lng }, zoom) => ({
  x: toRadians(lng) * getPixelsPerRadian(zoom),
  y: Math.asinh(Math.tan(toRadians(lat))) * getPixelsPerRadian(zoom),
});

/** Returns what `camera` shows at that size. `west` exceeds `east` across the antimeridian. */
export const computeBoundingBox = (camera, { width, height }) => {
  const scale = getPixelsPerRadian(camera.zoom);
  const { x, y } = projectPoint(camera, camera.zoom);
  const getLng = (pixelX) =>
    roundCoordinate(wrapLongitude(toDegrees(pixelX / scale)));
  const getLat = (pixelY) =>
    roundCoordinate(toDegrees(Math.atan(Math.sinh(pixelY / scale))));
  const isWholeWorld = width / scale >= 2 * Math.PI;
  return {
    west: isWholeWorld ? -180 : getLng(x - width / 2),
    south: getLat(y - height / 2),
    east: isWholeWorld ? 180 : getLng(x + width / 2),
    north: getLat(y + height / 2),
  };
};

export const isInBoundingBox = ({ lat, lng }, { west, south, east, north }) => {
  const isInColumns =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInColumns && lat >= south && lat <= north;
};
