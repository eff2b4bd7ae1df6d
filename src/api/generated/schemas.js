// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import * as zod from "zod";

/** @typedef {zod.infer<typeof AccessToken>} AccessToken */
export const AccessToken = zod.object({
  access: zod.string(),
});

/** @typedef {zod.infer<typeof AgentProfile>} AgentProfile */
export const AgentProfile = zod.object({
  licenceNumber: zod.string(),
  brokerage: zod.string(),
  region: zod.string(),
  verified: zod.boolean(),
  isLicenceRejected: zod.boolean(),
  acceptsRequests: zod.boolean(),
  followerCount: zod.int(),
});

/** @typedef {zod.infer<typeof Account>} Account */
export const Account = zod
  .object({
    id: zod.uuid(),
    email: zod.string().nullable(),
    displayName: zod.string(),
    role: zod.enum(["buyer", "agent", "guest"]),
    isAnonymous: zod.boolean(),
    wantsNotificationMail: zod.boolean(),
    agentProfile: zod.union([AgentProfile, zod.null()]),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
  })
  .describe("A user, as only that user sees it.");

/** @typedef {zod.infer<typeof Agent>} Agent */
export const Agent = zod
  .object({
    id: zod.uuid(),
    displayName: zod.string(),
    brokerage: zod.string(),
    verified: zod.boolean(),
    licenceNumber: zod.string(),
    region: zod.string(),
    followerCount: zod.int(),
    reviewCount: zod.int(),
  })
  .describe("A row of `list_agents`, as any user sees it.");

/** @typedef {zod.infer<typeof AgentByline>} AgentByline */
export const AgentByline = zod
  .object({
    id: zod.uuid(),
    displayName: zod.string(),
    brokerage: zod.string(),
    verified: zod.boolean(),
  })
  .describe("An agent, as named on a review or a listing.");
export const agentProfileChangesRequestLicenceNumberMin = 1;
export const agentProfileChangesRequestLicenceNumberMax = 30;
export const agentProfileChangesRequestBrokerageMin = 1;
export const agentProfileChangesRequestBrokerageMax = 80;

/** @typedef {zod.infer<typeof AgentProfileChangesRequest>} AgentProfileChangesRequest */
export const AgentProfileChangesRequest = zod.object({
  licenceNumber: zod
    .string()
    .min(agentProfileChangesRequestLicenceNumberMin)
    .max(agentProfileChangesRequestLicenceNumberMax)
    .optional(),
  brokerage: zod
    .string()
    .min(agentProfileChangesRequestBrokerageMin)
    .max(agentProfileChangesRequestBrokerageMax)
    .optional(),
  region: zod
    .enum([
      "AK",
      "AL",
      "AR",
      "AZ",
      "CA",
      "CO",
      "CT",
      "DC",
      "DE",
      "FL",
      "GA",
      "GU",
      "HI",
      "IA",
      "ID",
      "IL",
      "IN",
      "KS",
      "KY",
      "LA",
      "MA",
      "MD",
      "ME",
      "MI",
      "MN",
      "MO",
      "MS",
      "MT",
      "NC",
      "ND",
      "NE",
      "NH",
      "NJ",
      "NM",
      "NV",
      "NY",
      "OH",
      "OK",
      "OR",
      "PA",
      "PR",
      "RI",
      "SC",
      "SD",
      "TN",
      "TX",
      "UT",
      "VA",
      "VI",
      "VT",
      "WA",
      "WI",
      "WV",
      "WY",
    ])
    .optional(),
  acceptsRequests: zod.boolean().optional(),
});
export const agentProfileInputRequestLicenceNumberMin = 1;
export const agentProfileInputRequestLicenceNumberMax = 30;
export const agentProfileInputRequestBrokerageMin = 1;
export const agentProfileInputRequestBrokerageMax = 80;

/** @typedef {zod.infer<typeof AgentProfileInputRequest>} AgentProfileInputRequest */
export const AgentProfileInputRequest = zod.object({
  licenceNumber: zod
    .string()
    .min(agentProfileInputRequestLicenceNumberMin)
    .max(agentProfileInputRequestLicenceNumberMax),
  brokerage: zod
    .string()
    .min(agentProfileInputRequestBrokerageMin)
    .max(agentProfileInputRequestBrokerageMax),
  region: zod.enum([
    "AK",
    "AL",
    "AR",
    "AZ",
    "CA",
    "CO",
    "CT",
    "DC",
    "DE",
    "FL",
    "GA",
    "GU",
    "HI",
    "IA",
    "ID",
    "IL",
    "IN",
    "KS",
    "KY",
    "LA",
    "MA",
    "MD",
    "ME",
    "MI",
    "MN",
    "MO",
    "MS",
    "MT",
    "NC",
    "ND",
    "NE",
    "NH",
    "NJ",
    "NM",
    "NV",
    "NY",
    "OH",
    "OK",
    "OR",
    "PA",
    "PR",
    "RI",
    "SC",
    "SD",
    "TN",
    "TX",
    "UT",
    "VA",
    "VI",
    "VT",
    "WA",
    "WI",
    "WV",
    "WY",
  ]),
});

/** @typedef {zod.infer<typeof DailyReads>} DailyReads */
export const DailyReads = zod.object({
  day: zod.iso.date(),
  readCount: zod.int(),
});

/** @typedef {zod.infer<typeof AgentStats>} AgentStats */
export const AgentStats = zod.object({
  totalReadCount: zod.int(),
  followerCount: zod.int(),
  dailyReads: zod.array(DailyReads),
});

/** @typedef {zod.infer<typeof AgentSuggestions>} AgentSuggestions */
export const AgentSuggestions = zod.object({
  results: zod.array(Agent),
});

/** @typedef {zod.infer<typeof AuthorBlock>} AuthorBlock */
export const AuthorBlock = zod.object({
  id: zod.uuid(),
  authorName: zod.string(),
  createdAt: zod.iso.datetime({
    offset: true,
  }),
});

/** @typedef {zod.infer<typeof CategoryAverages>} CategoryAverages */
export const CategoryAverages = zod.object({
  layout: zod.number(),
  condition: zod.number(),
  light: zod.number(),
  location: zod.number(),
  value: zod.number(),
});

/** @typedef {zod.infer<typeof ScoreComparison>} ScoreComparison */
export const ScoreComparison = zod.object({
  score: zod.number().nullable(),
  nearbyScore: zod.number().nullable(),
  difference: zod.number().nullable(),
});

/** @typedef {zod.infer<typeof CategoryComparisons>} CategoryComparisons */
export const CategoryComparisons = zod.object({
  layout: ScoreComparison,
  condition: ScoreComparison,
  light: ScoreComparison,
  location: ScoreComparison,
  value: ScoreComparison,
});

/** @typedef {zod.infer<typeof Claim>} Claim */
export const Claim = zod
  .object({
    id: zod.uuid(),
    status: zod.enum(["pending", "approved", "rejected", "released"]),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
  })
  .describe("A claim, as only its agent sees it.");

/** @typedef {zod.infer<typeof ClaimInputRequest>} ClaimInputRequest */
export const ClaimInputRequest = zod.object({
  propertyId: zod.uuid(),
});
export const codeInputRequestEmailMin = 1;
export const codeInputRequestEmailMax = 254;

/** @typedef {zod.infer<typeof CodeInputRequest>} CodeInputRequest */
export const CodeInputRequest = zod.object({
  email: zod
    .email()
    .min(codeInputRequestEmailMin)
    .max(codeInputRequestEmailMax),
  purpose: zod.enum(["registration", "password_reset"]),
});

/** @typedef {zod.infer<typeof Concern>} Concern */
export const Concern = zod.object({
  id: zod.uuid(),
  text: zod.string(),
  answer: zod.string().nullable(),
  answeredBy: zod.string().nullable(),
  answeredAt: zod.iso
    .datetime({
      offset: true,
    })
    .nullable(),
  canAnswer: zod.boolean(),
});
export const concernAnswerRequestAnswerMin = 1;
export const concernAnswerRequestAnswerMax = 2000;

/** @typedef {zod.infer<typeof ConcernAnswerRequest>} ConcernAnswerRequest */
export const ConcernAnswerRequest = zod.object({
  answer: zod
    .string()
    .min(concernAnswerRequestAnswerMin)
    .max(concernAnswerRequestAnswerMax),
});
export const concernInputRequestTextMin = 1;
export const concernInputRequestTextMax = 300;

/** @typedef {zod.infer<typeof ConcernInputRequest>} ConcernInputRequest */
export const ConcernInputRequest = zod.object({
  text: zod
    .string()
    .min(concernInputRequestTextMin)
    .max(concernInputRequestTextMax),
});

/** @typedef {zod.infer<typeof Contact>} Contact */
export const Contact = zod.object({
  email: zod.string(),
});

/** @typedef {zod.infer<typeof Credentials>} Credentials */
export const Credentials = zod.object({
  access: zod.string(),
  refresh: zod.string(),
  user: Account,
});

/** @typedef {zod.infer<typeof Property>} Property */
export const Property = zod
  .object({
    id: zod.uuid(),
    address: zod.string(),
    unit: zod.string(),
    city: zod.string(),
    region: zod.string(),
    postcode: zod.string(),
    lat: zod.number(),
    lng: zod.number(),
    placeRef: zod.string().nullable(),
    reviewCount: zod.int(),
    avgScore: zod.number().nullable(),
  })
  .describe(
    "The public fields of a property, as nested in visits, reviews and requests.",
  );

/** @typedef {zod.infer<typeof DuplicatePropertyList>} DuplicatePropertyList */
export const DuplicatePropertyList = zod.object({
  results: zod.array(Property),
});

/** @typedef {zod.infer<typeof FollowInputRequest>} FollowInputRequest */
export const FollowInputRequest = zod.object({
  agentId: zod.uuid(),
});

/** @typedef {zod.infer<typeof Follows>} Follows */
export const Follows = zod
  .object({
    agentIds: zod.array(zod.uuid()),
  })
  .describe("The agents that the caller follows.");

/** @typedef {zod.infer<typeof GeoResult>} GeoResult */
export const GeoResult = zod.object({
  resultType: zod.enum(["address", "street", "city", "postcode"]),
  address: zod.string(),
  unit: zod.string(),
  city: zod.string(),
  region: zod.string(),
  postcode: zod.string(),
  lat: zod.number(),
  lng: zod.number(),
  placeRef: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof GeoResultList>} GeoResultList */
export const GeoResultList = zod.object({
  results: zod.array(GeoResult),
});

/** @typedef {zod.infer<typeof Health>} Health */
export const Health = zod.object({
  status: zod.string(),
});
export const invitationCodeRequestCodeMin = 1;
export const invitationCodeRequestCodeMax = 40;

/** @typedef {zod.infer<typeof InvitationCodeRequest>} InvitationCodeRequest */
export const InvitationCodeRequest = zod.object({
  code: zod
    .string()
    .min(invitationCodeRequestCodeMin)
    .max(invitationCodeRequestCodeMax),
});

/** @typedef {zod.infer<typeof Listing>} Listing */
export const Listing = zod
  .object({
    id: zod.uuid(),
    status: zod.enum(["pending", "approved", "rejected", "released"]),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
    property: Property,
    unansweredCount: zod.int(),
  })
  .describe("A claim with its property, as only its agent sees it.");
export const listingAttributesPriceMin = 0;
export const listingAttributesPriceMax = 1000000000;
export const listingAttributesBedroomCountMin = 0;
export const listingAttributesBedroomCountMax = 99;
export const listingAttributesBathroomCountMin = 0;
export const listingAttributesBathroomCountMax = 99;
export const listingAttributesSquareFeetMin = 0;
export const listingAttributesSquareFeetMax = 1000000;
export const listingAttributesMonthlyHoaDuesMin = 0;
export const listingAttributesMonthlyHoaDuesMax = 100000;

/** @typedef {zod.infer<typeof ListingAttributes>} ListingAttributes */
export const ListingAttributes = zod.object({
  price: zod
    .int()
    .min(listingAttributesPriceMin)
    .max(listingAttributesPriceMax)
    .nullish(),
  bedroomCount: zod
    .int()
    .min(listingAttributesBedroomCountMin)
    .max(listingAttributesBedroomCountMax)
    .nullish(),
  bathroomCount: zod
    .number()
    .min(listingAttributesBathroomCountMin)
    .max(listingAttributesBathroomCountMax)
    .nullish(),
  squareFeet: zod
    .int()
    .min(listingAttributesSquareFeetMin)
    .max(listingAttributesSquareFeetMax)
    .nullish(),
  monthlyHoaDues: zod
    .int()
    .min(listingAttributesMonthlyHoaDuesMin)
    .max(listingAttributesMonthlyHoaDuesMax)
    .nullish(),
  url: zod.string(),
});
export const listingAttributesInputRequestPriceMin = 0;
export const listingAttributesInputRequestPriceMax = 1000000000;
export const listingAttributesInputRequestBedroomCountMin = 0;
export const listingAttributesInputRequestBedroomCountMax = 99;
export const listingAttributesInputRequestBathroomCountMin = 0;
export const listingAttributesInputRequestBathroomCountMax = 99;
export const listingAttributesInputRequestSquareFeetMin = 0;
export const listingAttributesInputRequestSquareFeetMax = 1000000;
export const listingAttributesInputRequestMonthlyHoaDuesMin = 0;
export const listingAttributesInputRequestMonthlyHoaDuesMax = 100000;
export const listingAttributesInputRequestUrlOneDefault = ``;
export const listingAttributesInputRequestUrlOneMax = 2000;
export const listingAttributesInputRequestUrlOneRegExp = new RegExp(
  "^https?://\\S+$",
);
export const listingAttributesInputRequestUrlTwoMax = 0;

/** @typedef {zod.infer<typeof ListingAttributesInputRequest>} ListingAttributesInputRequest */
export const ListingAttributesInputRequest = zod.object({
  price: zod
    .int()
    .min(listingAttributesInputRequestPriceMin)
    .max(listingAttributesInputRequestPriceMax)
    .nullish(),
  bedroomCount: zod
    .int()
    .min(listingAttributesInputRequestBedroomCountMin)
    .max(listingAttributesInputRequestBedroomCountMax)
    .nullish(),
  bathroomCount: zod
    .number()
    .min(listingAttributesInputRequestBathroomCountMin)
    .max(listingAttributesInputRequestBathroomCountMax)
    .nullish(),
  squareFeet: zod
    .int()
    .min(listingAttributesInputRequestSquareFeetMin)
    .max(listingAttributesInputRequestSquareFeetMax)
    .nullish(),
  monthlyHoaDues: zod
    .int()
    .min(listingAttributesInputRequestMonthlyHoaDuesMin)
    .max(listingAttributesInputRequestMonthlyHoaDuesMax)
    .nullish(),
  url: zod
    .union([
      zod
        .string()
        .max(listingAttributesInputRequestUrlOneMax)
        .regex(listingAttributesInputRequestUrlOneRegExp)
        .default(listingAttributesInputRequestUrlOneDefault),
      zod.string().max(listingAttributesInputRequestUrlTwoMax),
    ])
    .optional(),
});
export const loginInputRequestEmailMin = 1;
export const loginInputRequestEmailMax = 254;
export const loginInputRequestPasswordMin = 1;
export const loginInputRequestPasswordMax = 128;

/** @typedef {zod.infer<typeof LoginInputRequest>} LoginInputRequest */
export const LoginInputRequest = zod.object({
  email: zod
    .email()
    .min(loginInputRequestEmailMin)
    .max(loginInputRequestEmailMax),
  password: zod
    .string()
    .min(loginInputRequestPasswordMin)
    .max(loginInputRequestPasswordMax),
});

/** @typedef {zod.infer<typeof MapCluster>} MapCluster */
export const MapCluster = zod.object({
  lat: zod.number(),
  lng: zod.number(),
  propertyCount: zod.int(),
});

/** @typedef {zod.infer<typeof MapPin>} MapPin */
export const MapPin = zod.object({
  id: zod.uuid(),
  address: zod.string(),
  unit: zod.string(),
  lat: zod.number(),
  lng: zod.number(),
  reviewCount: zod.int(),
  avgScore: zod.number(),
});

/** @typedef {zod.infer<typeof MapContent>} MapContent */
export const MapContent = zod.object({
  pins: zod.array(MapPin),
  clusters: zod.array(MapCluster),
});
export const newPasswordInputRequestEmailMin = 1;
export const newPasswordInputRequestEmailMax = 254;
export const newPasswordInputRequestPasswordMin = 1;
export const newPasswordInputRequestPasswordMax = 128;
export const newPasswordInputRequestCodeMin = 1;
export const newPasswordInputRequestCodeRegExp = new RegExp("^[0-9]{6}$");

/** @typedef {zod.infer<typeof NewPasswordInputRequest>} NewPasswordInputRequest */
export const NewPasswordInputRequest = zod
  .object({
    email: zod
      .email()
      .min(newPasswordInputRequestEmailMin)
      .max(newPasswordInputRequestEmailMax),
    password: zod
      .string()
      .min(newPasswordInputRequestPasswordMin)
      .max(newPasswordInputRequestPasswordMax),
    code: zod
      .string()
      .min(newPasswordInputRequestCodeMin)
      .regex(newPasswordInputRequestCodeRegExp),
  })
  .describe(
    "Validates the password before any service runs, so a weak one does not use up the code.",
  );
export const reviewScoresRequestLayoutMin = 1;
export const reviewScoresRequestLayoutMax = 5;
export const reviewScoresRequestConditionMin = 1;
export const reviewScoresRequestConditionMax = 5;
export const reviewScoresRequestLightMin = 1;
export const reviewScoresRequestLightMax = 5;
export const reviewScoresRequestLocationMin = 1;
export const reviewScoresRequestLocationMax = 5;
export const reviewScoresRequestValueMin = 1;
export const reviewScoresRequestValueMax = 5;

/** @typedef {zod.infer<typeof ReviewScoresRequest>} ReviewScoresRequest */
export const ReviewScoresRequest = zod.object({
  layout: zod
    .int()
    .min(reviewScoresRequestLayoutMin)
    .max(reviewScoresRequestLayoutMax),
  condition: zod
    .int()
    .min(reviewScoresRequestConditionMin)
    .max(reviewScoresRequestConditionMax),
  light: zod
    .int()
    .min(reviewScoresRequestLightMin)
    .max(reviewScoresRequestLightMax),
  location: zod
    .int()
    .min(reviewScoresRequestLocationMin)
    .max(reviewScoresRequestLocationMax),
  value: zod
    .int()
    .min(reviewScoresRequestValueMin)
    .max(reviewScoresRequestValueMax),
});
export const newReviewRequestPositivesItemMin = 1;
export const newReviewRequestPositivesItemMax = 300;
export const newReviewRequestPositivesMax = 20;
export const newReviewRequestConcernsMax = 20;
export const newReviewRequestBodyMin = 20;
export const newReviewRequestBodyMax = 5000;

/** @typedef {zod.infer<typeof NewReviewRequest>} NewReviewRequest */
export const NewReviewRequest = zod.object({
  scores: ReviewScoresRequest,
  positives: zod
    .array(
      zod
        .string()
        .min(newReviewRequestPositivesItemMin)
        .max(newReviewRequestPositivesItemMax),
    )
    .max(newReviewRequestPositivesMax),
  concerns: zod.array(ConcernInputRequest).max(newReviewRequestConcernsMax),
  body: zod.string().min(newReviewRequestBodyMin).max(newReviewRequestBodyMax),
  id: zod.uuid(),
  propertyId: zod.uuid(),
});
export const opinionInputRequestAnswerMin = 1;
export const opinionInputRequestAnswerMax = 2000;

/** @typedef {zod.infer<typeof OpinionInputRequest>} OpinionInputRequest */
export const OpinionInputRequest = zod.object({
  answer: zod
    .string()
    .min(opinionInputRequestAnswerMin)
    .max(opinionInputRequestAnswerMax),
});

/** @typedef {zod.infer<typeof PaginatedAgentList>} PaginatedAgentList */
export const PaginatedAgentList = zod.object({
  results: zod.array(Agent),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof PaginatedAuthorBlockList>} PaginatedAuthorBlockList */
export const PaginatedAuthorBlockList = zod.object({
  results: zod.array(AuthorBlock),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof PaginatedListingList>} PaginatedListingList */
export const PaginatedListingList = zod.object({
  results: zod.array(Listing),
  next: zod.string().nullable(),
});
export const visitScoresLayoutMin = 1;
export const visitScoresLayoutMax = 5;
export const visitScoresConditionMin = 1;
export const visitScoresConditionMax = 5;
export const visitScoresLightMin = 1;
export const visitScoresLightMax = 5;
export const visitScoresLocationMin = 1;
export const visitScoresLocationMax = 5;
export const visitScoresValueMin = 1;
export const visitScoresValueMax = 5;

/** @typedef {zod.infer<typeof VisitScores>} VisitScores */
export const VisitScores = zod.object({
  layout: zod
    .int()
    .min(visitScoresLayoutMin)
    .max(visitScoresLayoutMax)
    .nullish(),
  condition: zod
    .int()
    .min(visitScoresConditionMin)
    .max(visitScoresConditionMax)
    .nullish(),
  light: zod.int().min(visitScoresLightMin).max(visitScoresLightMax).nullish(),
  location: zod
    .int()
    .min(visitScoresLocationMin)
    .max(visitScoresLocationMax)
    .nullish(),
  value: zod.int().min(visitScoresValueMin).max(visitScoresValueMax).nullish(),
});

/** @typedef {zod.infer<typeof Photo>} Photo */
export const Photo = zod.object({
  id: zod.uuid(),
  width: zod.int(),
  height: zod.int(),
  takenAt: zod.iso.datetime({
    offset: true,
  }),
  room: zod.string(),
  caption: zod.string(),
});

/** @typedef {zod.infer<typeof PartnerVisit>} PartnerVisit */
export const PartnerVisit = zod
  .object({
    id: zod.uuid(),
    property: Property,
    visitedOn: zod.iso.date(),
    note: zod.string(),
    isScoreHidden: zod.boolean(),
    scores: VisitScores,
    computedScore: zod.number().nullable(),
    status: zod.enum([
      "to_see",
      "visited",
      "shortlisted",
      "offer_made",
      "passed",
    ]),
    listingAttributes: ListingAttributes,
    photos: zod.array(Photo),
    coverPhotoId: zod.uuid().nullable(),
  })
  .describe(
    "A visit as its owner's partner sees it. It has no rank, which would hint at hidden scores.",
  );

/** @typedef {zod.infer<typeof PaginatedPartnerVisitList>} PaginatedPartnerVisitList */
export const PaginatedPartnerVisitList = zod.object({
  results: zod.array(PartnerVisit),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof PaginatedPropertyList>} PaginatedPropertyList */
export const PaginatedPropertyList = zod.object({
  results: zod.array(Property),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof ReceivedRequest>} ReceivedRequest */
export const ReceivedRequest = zod
  .object({
    id: zod.uuid(),
    property: Property,
    question: zod.string(),
    answer: zod.string().nullable(),
    status: zod.enum(["open", "answered", "declined", "expired"]),
    isDirect: zod.boolean(),
    createdOn: zod.iso.date(),
  })
  .describe("A request, as an agent sees it. `createdOn` is a UTC date.");

/** @typedef {zod.infer<typeof PaginatedReceivedRequestList>} PaginatedReceivedRequestList */
export const PaginatedReceivedRequestList = zod.object({
  results: zod.array(ReceivedRequest),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof ReviewAuthor>} ReviewAuthor */
export const ReviewAuthor = zod
  .object({
    displayName: zod.string(),
    isGuest: zod.boolean(),
    isDeleted: zod.boolean(),
    isListingAgent: zod.boolean(),
    agent: zod.union([AgentByline, zod.null()]),
  })
  .describe("The author of a review. Only an agent's user id is public.");
export const reviewScoresLayoutMin = 1;
export const reviewScoresLayoutMax = 5;
export const reviewScoresConditionMin = 1;
export const reviewScoresConditionMax = 5;
export const reviewScoresLightMin = 1;
export const reviewScoresLightMax = 5;
export const reviewScoresLocationMin = 1;
export const reviewScoresLocationMax = 5;
export const reviewScoresValueMin = 1;
export const reviewScoresValueMax = 5;

/** @typedef {zod.infer<typeof ReviewScores>} ReviewScores */
export const ReviewScores = zod.object({
  layout: zod.int().min(reviewScoresLayoutMin).max(reviewScoresLayoutMax),
  condition: zod
    .int()
    .min(reviewScoresConditionMin)
    .max(reviewScoresConditionMax),
  light: zod.int().min(reviewScoresLightMin).max(reviewScoresLightMax),
  location: zod.int().min(reviewScoresLocationMin).max(reviewScoresLocationMax),
  value: zod.int().min(reviewScoresValueMin).max(reviewScoresValueMax),
});

/** @typedef {zod.infer<typeof Review>} Review */
export const Review = zod
  .object({
    id: zod.uuid(),
    property: Property,
    author: ReviewAuthor,
    authorRole: zod.enum(["buyer", "agent", "guest"]),
    scores: ReviewScores,
    computedScore: zod.number(),
    positives: zod.array(zod.string()),
    concerns: zod.array(Concern),
    body: zod.string(),
    readCount: zod.int().nullable(),
    isOwn: zod.boolean(),
    status: zod.enum(["published", "hidden"]),
    isRemoved: zod.boolean(),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
    editedAt: zod.iso
      .datetime({
        offset: true,
      })
      .nullable(),
  })
  .describe(
    "A review, as any reader sees it. `readCount` is null except for its author.",
  );

/** @typedef {zod.infer<typeof PaginatedReviewList>} PaginatedReviewList */
export const PaginatedReviewList = zod.object({
  results: zod.array(Review),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof ReviewStats>} ReviewStats */
export const ReviewStats = zod
  .object({
    id: zod.uuid(),
    property: Property,
    readCount: zod.int(),
    status: zod.enum(["published", "hidden"]),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
  })
  .describe("A review's read count, as only its author sees it.");

/** @typedef {zod.infer<typeof PaginatedReviewStatsList>} PaginatedReviewStatsList */
export const PaginatedReviewStatsList = zod.object({
  results: zod.array(ReviewStats),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof SentRequest>} SentRequest */
export const SentRequest = zod
  .object({
    id: zod.uuid(),
    property: Property,
    question: zod.string(),
    answer: zod.string().nullable(),
    status: zod.enum(["open", "answered", "declined", "expired"]),
    isDirect: zod.boolean(),
    agent: zod.union([AgentByline, zod.null()]),
    hasUnreadReply: zod.boolean(),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
    answeredAt: zod.iso
      .datetime({
        offset: true,
      })
      .nullable(),
  })
  .describe("A request, as only its buyer sees it.");

/** @typedef {zod.infer<typeof PaginatedSentRequestList>} PaginatedSentRequestList */
export const PaginatedSentRequestList = zod.object({
  results: zod.array(SentRequest),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof ShareLink>} ShareLink */
export const ShareLink = zod
  .object({
    token: zod.string(),
    url: zod.string(),
    targetType: zod.enum([
      "visit",
      "shortlist",
      "seller_report",
      "review",
      "property",
      "agent",
    ]),
    title: zod.string(),
    showsPhotosAndScores: zod.boolean(),
    showsListingAttributes: zod.boolean(),
    showsNotes: zod.boolean(),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
    expiresAt: zod.iso
      .datetime({
        offset: true,
      })
      .nullable(),
  })
  .describe("A link as its creator sees it.");

/** @typedef {zod.infer<typeof PaginatedShareLinkList>} PaginatedShareLinkList */
export const PaginatedShareLinkList = zod.object({
  results: zod.array(ShareLink),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof UnansweredConcern>} UnansweredConcern */
export const UnansweredConcern = zod.object({
  id: zod.uuid(),
  text: zod.string(),
  reviewId: zod.uuid(),
  authorName: zod.string(),
  property: Property,
  createdAt: zod.iso.datetime({
    offset: true,
  }),
});

/** @typedef {zod.infer<typeof PaginatedUnansweredConcernList>} PaginatedUnansweredConcernList */
export const PaginatedUnansweredConcernList = zod.object({
  results: zod.array(UnansweredConcern),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof Visit>} Visit */
export const Visit = zod
  .object({
    id: zod.uuid(),
    version: zod.int(),
    mutationIds: zod.array(zod.uuid()),
    property: Property,
    visitedOn: zod.iso.date(),
    note: zod.string(),
    scores: VisitScores,
    overallOverride: zod.int().nullable(),
    computedScore: zod.number().nullable(),
    status: zod.enum([
      "to_see",
      "visited",
      "shortlisted",
      "offer_made",
      "passed",
    ]),
    listingAttributes: ListingAttributes,
    photos: zod.array(Photo),
    coverPhotoId: zod.uuid().nullable(),
    rank: zod.int(),
    updatedAt: zod.iso.datetime({
      offset: true,
    }),
  })
  .describe("A visit as its owner sees it.");

/** @typedef {zod.infer<typeof PaginatedVisitList>} PaginatedVisitList */
export const PaginatedVisitList = zod.object({
  results: zod.array(Visit),
  next: zod.string().nullable(),
});

/** @typedef {zod.infer<typeof Partner>} Partner */
export const Partner = zod.object({
  displayName: zod.string(),
});

/** @typedef {zod.infer<typeof PartnerInvitation>} PartnerInvitation */
export const PartnerInvitation = zod.object({
  code: zod.string(),
  expiresAt: zod.iso.datetime({
    offset: true,
  }),
});

/** @typedef {zod.infer<typeof Partnership>} Partnership */
export const Partnership = zod.object({
  partner: zod.union([Partner, zod.null()]),
  invitation: zod.union([PartnerInvitation, zod.null()]),
});
export const patchedAccountChangesRequestDisplayNameMin = 1;
export const patchedAccountChangesRequestDisplayNameMax = 60;

/** @typedef {zod.infer<typeof PatchedAccountChangesRequest>} PatchedAccountChangesRequest */
export const PatchedAccountChangesRequest = zod.object({
  displayName: zod
    .string()
    .min(patchedAccountChangesRequestDisplayNameMin)
    .max(patchedAccountChangesRequestDisplayNameMax)
    .optional(),
  role: zod.enum(["buyer", "agent"]).optional(),
  wantsNotificationMail: zod.boolean().optional(),
  agentProfile: AgentProfileChangesRequest.optional(),
});
export const photoInputRequestRoomDefault = ``;
export const photoInputRequestCaptionDefault = ``;
export const photoInputRequestCaptionMax = 200;

/** @typedef {zod.infer<typeof PhotoInputRequest>} PhotoInputRequest */
export const PhotoInputRequest = zod.object({
  id: zod.uuid(),
  room: zod
    .enum([
      "exterior",
      "living",
      "kitchen",
      "dining",
      "bedroom",
      "bathroom",
      "basement",
      "garage",
      "yard",
      "view",
      "",
    ])
    .default(photoInputRequestRoomDefault),
  caption: zod
    .string()
    .max(photoInputRequestCaptionMax)
    .default(photoInputRequestCaptionDefault),
  visitId: zod.uuid(),
  file: zod.instanceof(Blob),
  takenAt: zod.iso
    .datetime({
      offset: true,
    })
    .optional(),
});
export const photoLabelInputRequestRoomDefault = ``;
export const photoLabelInputRequestCaptionDefault = ``;
export const photoLabelInputRequestCaptionMax = 200;

/** @typedef {zod.infer<typeof PhotoLabelInputRequest>} PhotoLabelInputRequest */
export const PhotoLabelInputRequest = zod.object({
  id: zod.uuid(),
  room: zod
    .enum([
      "exterior",
      "living",
      "kitchen",
      "dining",
      "bedroom",
      "bathroom",
      "basement",
      "garage",
      "yard",
      "view",
      "",
    ])
    .default(photoLabelInputRequestRoomDefault),
  caption: zod
    .string()
    .max(photoLabelInputRequestCaptionMax)
    .default(photoLabelInputRequestCaptionDefault),
});

/** @typedef {zod.infer<typeof PositiveSummary>} PositiveSummary */
export const PositiveSummary = zod.object({
  text: zod.string(),
  reviewCount: zod.int(),
});

/** @typedef {zod.infer<typeof PublicRank>} PublicRank */
export const PublicRank = zod.object({
  rank: zod.int(),
  propertyCount: zod.int().describe("Reviewed properties within a mile."),
});

/** @typedef {zod.infer<typeof PropertyDetail>} PropertyDetail */
export const PropertyDetail = zod
  .object({
    id: zod.uuid(),
    address: zod.string(),
    unit: zod.string(),
    city: zod.string(),
    region: zod.string(),
    postcode: zod.string(),
    lat: zod.number(),
    lng: zod.number(),
    placeRef: zod.string().nullable(),
    reviewCount: zod.int(),
    avgScore: zod.number().nullable(),
    categoryAverages: zod.union([CategoryAverages, zod.null()]),
    publicRank: zod.union([PublicRank, zod.null()]),
  })
  .describe(
    "The public fields of a property, as nested in visits, reviews and requests.",
  );
export const propertyInputRequestLatMin = -85;
export const propertyInputRequestLatMax = 85;
export const propertyInputRequestLngMin = -180;
export const propertyInputRequestLngMax = 180;
export const propertyInputRequestAddressMin = 1;
export const propertyInputRequestAddressMax = 200;
export const propertyInputRequestUnitMax = 20;

/** @typedef {zod.infer<typeof PropertyInputRequest>} PropertyInputRequest */
export const PropertyInputRequest = zod.object({
  lat: zod
    .number()
    .min(propertyInputRequestLatMin)
    .max(propertyInputRequestLatMax),
  lng: zod
    .number()
    .min(propertyInputRequestLngMin)
    .max(propertyInputRequestLngMax),
  address: zod
    .string()
    .min(propertyInputRequestAddressMin)
    .max(propertyInputRequestAddressMax),
  unit: zod.string().max(propertyInputRequestUnitMax).optional(),
});

/** @typedef {zod.infer<typeof PropertyListing>} PropertyListing */
export const PropertyListing = zod.object({
  listingAgent: zod.union([AgentByline, zod.null()]),
  ownClaim: zod.union([Claim, zod.null()]),
});
export const questionInputRequestQuestionMin = 1;
export const questionInputRequestQuestionMax = 2000;

/** @typedef {zod.infer<typeof QuestionInputRequest>} QuestionInputRequest */
export const QuestionInputRequest = zod.object({
  propertyId: zod.uuid(),
  agentId: zod.uuid().nullish(),
  question: zod
    .string()
    .min(questionInputRequestQuestionMin)
    .max(questionInputRequestQuestionMax),
});
export const refreshTokenRequestRefreshMin = 1;

/** @typedef {zod.infer<typeof RefreshTokenRequest>} RefreshTokenRequest */
export const RefreshTokenRequest = zod.object({
  refresh: zod.string().min(refreshTokenRequestRefreshMin),
});
export const registrationInputRequestEmailMin = 1;
export const registrationInputRequestEmailMax = 254;
export const registrationInputRequestPasswordMin = 1;
export const registrationInputRequestPasswordMax = 128;
export const registrationInputRequestCodeMin = 1;
export const registrationInputRequestCodeRegExp = new RegExp("^[0-9]{6}$");
export const registrationInputRequestDisplayNameMin = 1;
export const registrationInputRequestDisplayNameMax = 60;

/** @typedef {zod.infer<typeof RegistrationInputRequest>} RegistrationInputRequest */
export const RegistrationInputRequest = zod
  .object({
    email: zod
      .email()
      .min(registrationInputRequestEmailMin)
      .max(registrationInputRequestEmailMax),
    password: zod
      .string()
      .min(registrationInputRequestPasswordMin)
      .max(registrationInputRequestPasswordMax),
    code: zod
      .string()
      .min(registrationInputRequestCodeMin)
      .regex(registrationInputRequestCodeRegExp),
    displayName: zod
      .string()
      .min(registrationInputRequestDisplayNameMin)
      .max(registrationInputRequestDisplayNameMax),
    role: zod.enum(["buyer", "agent"]),
    agentProfile: AgentProfileInputRequest.optional(),
  })
  .describe(
    "Validates the password before any service runs, so a weak one does not use up the code.",
  );

/** @typedef {zod.infer<typeof RequestCounts>} RequestCounts */
export const RequestCounts = zod.object({
  unreadReplyCount: zod.int(),
  openReceivedCount: zod.int(),
});

/** @typedef {zod.infer<typeof RequestOptions>} RequestOptions */
export const RequestOptions = zod
  .object({
    openRequestId: zod.uuid().nullable(),
    hasAvailableAgent: zod.boolean(),
  })
  .describe(
    "What would stop the caller from sending a request about a property.",
  );
export const reviewContentRequestPositivesItemMin = 1;
export const reviewContentRequestPositivesItemMax = 300;
export const reviewContentRequestPositivesMax = 20;
export const reviewContentRequestConcernsMax = 20;
export const reviewContentRequestBodyMin = 20;
export const reviewContentRequestBodyMax = 5000;

/** @typedef {zod.infer<typeof ReviewContentRequest>} ReviewContentRequest */
export const ReviewContentRequest = zod.object({
  scores: ReviewScoresRequest,
  positives: zod
    .array(
      zod
        .string()
        .min(reviewContentRequestPositivesItemMin)
        .max(reviewContentRequestPositivesItemMax),
    )
    .max(reviewContentRequestPositivesMax),
  concerns: zod.array(ConcernInputRequest).max(reviewContentRequestConcernsMax),
  body: zod
    .string()
    .min(reviewContentRequestBodyMin)
    .max(reviewContentRequestBodyMax),
});

/** @typedef {zod.infer<typeof ReviewReportRequest>} ReviewReportRequest */
export const ReviewReportRequest = zod.object({
  reason: zod.enum([
    "discrimination",
    "abuse",
    "private_information",
    "misinformation",
    "spam",
    "other",
  ]),
});

/** @typedef {zod.infer<typeof ScoreHistoryPoint>} ScoreHistoryPoint */
export const ScoreHistoryPoint = zod.object({
  createdAt: zod.iso.datetime({
    offset: true,
  }),
  timeFraction: zod
    .number()
    .describe("0 at the first review, 1 at the latest."),
  reviewScore: zod.number(),
  runningAverage: zod.number(),
});

/** @typedef {zod.infer<typeof ScoreRevealRequest>} ScoreRevealRequest */
export const ScoreRevealRequest = zod.object({
  propertyId: zod.uuid(),
});

/** @typedef {zod.infer<typeof SellerReport>} SellerReport */
export const SellerReport = zod.object({
  property: Property,
  publicRank: zod.union([PublicRank, zod.null()]),
  nearbyPropertyCount: zod.int(),
  overall: ScoreComparison,
  categories: CategoryComparisons,
  scoreHistory: zod.array(ScoreHistoryPoint),
  positives: zod.array(PositiveSummary),
  concerns: zod.array(Concern),
  answeredConcernCount: zod.int(),
});
export const shareLinkInputRequestVisitIdsMin = 2;
export const shareLinkInputRequestVisitIdsMax = 20;

/** @typedef {zod.infer<typeof ShareLinkInputRequest>} ShareLinkInputRequest */
export const ShareLinkInputRequest = zod
  .object({
    targetType: zod.enum([
      "visit",
      "shortlist",
      "seller_report",
      "review",
      "property",
      "agent",
    ]),
    targetId: zod.uuid().optional(),
    visitIds: zod
      .array(zod.uuid())
      .min(shareLinkInputRequestVisitIdsMin)
      .max(shareLinkInputRequestVisitIdsMax)
      .optional(),
    showsPhotosAndScores: zod.boolean().optional(),
    showsListingAttributes: zod.boolean().optional(),
    showsNotes: zod.boolean().optional(),
  })
  .describe(
    "A shortlist takes `visitIds`. Every other `targetType` takes `targetId`.",
  );

/** @typedef {zod.infer<typeof VisitConflict>} VisitConflict */
export const VisitConflict = zod.object({
  code: zod.string(),
  message: zod.string(),
  fieldErrors: zod.record(zod.string(), zod.unknown()),
  visit: Visit,
});
export const visitScoresRequestLayoutMin = 1;
export const visitScoresRequestLayoutMax = 5;
export const visitScoresRequestConditionMin = 1;
export const visitScoresRequestConditionMax = 5;
export const visitScoresRequestLightMin = 1;
export const visitScoresRequestLightMax = 5;
export const visitScoresRequestLocationMin = 1;
export const visitScoresRequestLocationMax = 5;
export const visitScoresRequestValueMin = 1;
export const visitScoresRequestValueMax = 5;

/** @typedef {zod.infer<typeof VisitScoresRequest>} VisitScoresRequest */
export const VisitScoresRequest = zod.object({
  layout: zod
    .int()
    .min(visitScoresRequestLayoutMin)
    .max(visitScoresRequestLayoutMax)
    .nullish(),
  condition: zod
    .int()
    .min(visitScoresRequestConditionMin)
    .max(visitScoresRequestConditionMax)
    .nullish(),
  light: zod
    .int()
    .min(visitScoresRequestLightMin)
    .max(visitScoresRequestLightMax)
    .nullish(),
  location: zod
    .int()
    .min(visitScoresRequestLocationMin)
    .max(visitScoresRequestLocationMax)
    .nullish(),
  value: zod
    .int()
    .min(visitScoresRequestValueMin)
    .max(visitScoresRequestValueMax)
    .nullish(),
});
export const visitInputRequestBaseVersionMin = 0;
export const visitInputRequestNoteMax = 5000;
export const visitInputRequestOverallOverrideMin = 1;
export const visitInputRequestOverallOverrideMax = 5;
export const visitInputRequestRankMin = 1;

/** @typedef {zod.infer<typeof VisitInputRequest>} VisitInputRequest */
export const VisitInputRequest = zod.object({
  id: zod.uuid(),
  mutationId: zod.uuid(),
  baseVersion: zod
    .int()
    .min(visitInputRequestBaseVersionMin)
    .describe("0 for a new visit."),
  baseMutationId: zod
    .uuid()
    .optional()
    .describe("The mutation that produced `baseVersion`."),
  propertyId: zod.uuid(),
  visitedOn: zod.iso.date(),
  note: zod.string().max(visitInputRequestNoteMax),
  scores: VisitScoresRequest,
  overallOverride: zod
    .int()
    .min(visitInputRequestOverallOverrideMin)
    .max(visitInputRequestOverallOverrideMax)
    .nullish(),
  status: zod
    .enum(["to_see", "visited", "shortlisted", "offer_made", "passed"])
    .optional(),
  listingAttributes: ListingAttributesInputRequest.optional(),
  coverPhotoId: zod.uuid().nullish(),
  photoLabels: zod.array(PhotoLabelInputRequest).optional(),
  rank: zod.int().min(visitInputRequestRankMin).optional(),
});

/** @typedef {zod.infer<typeof VisitVersion>} VisitVersion */
export const VisitVersion = zod.object({
  id: zod.uuid(),
  version: zod.int(),
  mutationId: zod.uuid().describe("The mutation that produced `version`."),
});

/** @typedef {zod.infer<typeof VisitManifest>} VisitManifest */
export const VisitManifest = zod.object({
  visits: zod.array(VisitVersion).describe("In rank order."),
  deletedVisitIds: zod.array(zod.uuid()),
  deletedPhotoIds: zod.array(zod.uuid()),
});

/** @typedef {zod.infer<typeof VisitOrderInputRequest>} VisitOrderInputRequest */
export const VisitOrderInputRequest = zod.object({
  visitIds: zod.array(zod.uuid()),
});

/** @typedef {zod.infer<typeof ErrorBody>} ErrorBody */
export const ErrorBody = zod.object({
  code: zod.string(),
  message: zod.string(),
  fieldErrors: zod.record(
    zod.string(),
    zod.array(
      zod.object({
        code: zod.string(),
        message: zod.string(),
      }),
    ),
  ),
});
export const propertiesMapQueryBboxMin = 1;

/** @typedef {zod.infer<typeof PropertiesMapQueryParams>} PropertiesMapQueryParams */
export const PropertiesMapQueryParams = zod.object({
  bbox: zod
    .string()
    .min(propertiesMapQueryBboxMin)
    .describe(
      "`west,south,east,north` in degrees. Across the antimeridian, west exceeds east.",
    ),
});

/** @typedef {zod.infer<typeof PropertiesMapResponse>} PropertiesMapResponse */
export const PropertiesMapResponse = MapContent;
