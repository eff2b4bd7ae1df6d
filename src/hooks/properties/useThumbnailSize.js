import { useIsNarrowScreen } from "../useIsNarrowScreen";

/** Returns the edge length of the thumbnail in a row that shows a property. */
export const useThumbnailSize = () => (useIsNarrowScreen() ? 60 : 76);
