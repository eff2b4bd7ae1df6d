// What the phone keeps on disk. These schemas are separate from the generated ones, so that a
// change to the API cannot make a stored visit unreadable.
import * as z from "zod";

export const FORMAT_VERSION = 1;

const SURROGATE_PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

// The server drops NUL and lone surrogates. Dropping them here too keeps both copies equal.
const Text = z
  .string()
  .transform((text) => text.replace(SURROGATE_PAIR_OR_UNSTORABLE, "$1"));
const OptionalText = Text.default("");
const OptionalId = z.string().nullable().default(null);
const OptionalNumber = z.number().nullable().default(null);

/** Everything about a visit that the user can change. */
export const VisitContent = z.object({
  property: z.object({
    // Null until a property that was added offline reaches the server.
    id: OptionalId,
    address: Text,
    unit: OptionalText,
    city: OptionalText,
    region: OptionalText,
    postcode: OptionalText,
    lat: z.number(),
    lng: z.number(),
    placeRef: OptionalId,
    reviewCount: z.number().default(0),
    avgScore: OptionalNumber,
  }),
  visitedOn: z.string(),
  note: Text,
  scores: z.record(z.string(), OptionalNumber),
  overallOverride: OptionalNumber,
  status: z.string(),
  listingAttributes: z.object({
    price: OptionalNumber,
    bedroomCount: OptionalNumber,
    bathroomCount: OptionalNumber,
    squareFeet: OptionalNumber,
    monthlyHoaDues: OptionalNumber,
    url: OptionalText,
  }),
  photos: z.array(
    z.object({
      id: z.string(),
      width: z.number(),
      height: z.number(),
      takenAt: z.string(),
      room: OptionalText,
      caption: OptionalText,
    }),
  ),
  coverPhotoId: OptionalId,
});

export const VisitRecord = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  // What the user sees. Null once the visit is deleted, until the server has been told.
  content: VisitContent.nullable(),
  // The server's copy that `content` derives from, and so the base of every merge.
  base: z
    .object({
      version: z.number(),
      mutationIds: z.array(z.string()),
      content: VisitContent,
      // Set by an upload, which changes the server's version without reporting the new one.
      isStale: z.boolean(),
    })
    .nullable(),
  // A write that may have reached the server. It is resent unchanged until it is answered.
  mutation: z
    .object({ id: z.string(), rank: z.number(), content: VisitContent })
    .nullable(),
  // Photos that the server has yet to be told to delete.
  removedPhotoIds: z.array(z.string()),
  notice: z.string().nullable(),
  // A new visit on its way to its own record. Passing through this one makes the split atomic.
  splitVisit: z
    .object({
      id: z.string(),
      content: VisitContent,
      notice: z.string().nullable(),
    })
    .nullable(),
});

export const VisitOrder = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  visitIds: z.array(z.string()),
  isUnsent: z.boolean(),
});
