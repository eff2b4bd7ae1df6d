"""What each viewer may do with each operation in openapi.yaml.

Every request names the rows of `support/dataset.py`, with the input in `support/sample_inputs.py`.
"""

VIEWERS = ("no_token", "guest", "owner", "other_buyer", "partner", "agent", "listing_agent")

# fmt: off
STATUS_TABLE = {
    #                                              no                   other                listing
    #                                              token  guest  owner  buyer partner agent  agent
    "GET /health":                                (200,   200,   200,   200,   200,   200,   200),
    "GET /contact":                               (401,   200,   200,   200,   200,   200,   200),
    "POST /auth/guest":                           (201,   201,   201,   201,   201,   201,   201),
    "POST /auth/code":                            (204,   204,   204,   204,   204,   204,   204),
    "POST /auth/register":                        (201,   201,   201,   201,   201,   201,   201),
    "POST /auth/upgrade":                         (401,   200,   409,   409,   409,   409,   409),
    "POST /auth/login":                           (200,   200,   200,   200,   200,   200,   200),
    "POST /auth/password-reset":                  (200,   200,   200,   200,   200,   200,   200),
    "POST /auth/refresh":                         (200,   200,   200,   200,   200,   200,   200),
    "POST /auth/logout":                          (204,   204,   204,   204,   204,   204,   204),
    "GET /account":                               (401,   200,   200,   200,   200,   200,   200),
    "PATCH /account":                             (401,   403,   200,   200,   200,   200,   200),
    "DELETE /account":                            (401,   204,   204,   204,   204,   204,   204),

    "GET /geo/search":                            (401,   200,   200,   200,   200,   200,   200),
    "GET /geo/reverse":                           (401,   200,   200,   200,   200,   200,   200),
    "GET /properties":                            (401,   200,   200,   200,   200,   200,   200),
    "POST /properties":                           (401,   200,   200,   200,   200,   200,   200),
    "GET /properties/nearby":                     (401,   200,   200,   200,   200,   200,   200),
    "GET /properties/duplicates":                 (401,   200,   200,   200,   200,   200,   200),
    "GET /properties/{propertyId}":               (401,   200,   200,   200,   200,   200,   200),

    "GET /visits":                                (401,   403,   200,   200,   200,   200,   200),
    "POST /visits":                               (401,   403,   200,   404,   404,   404,   404),
    "GET /visits/manifest":                       (401,   403,   200,   200,   200,   200,   200),
    "PUT /visits/order":                          (401,   403,   204,   204,   204,   204,   204),
    "DELETE /visits/{visitId}":                   (401,   403,   204,   204,   204,   204,   204),
    "POST /photos":                               (401,   403,   200,   404,   404,   404,   404),
    "GET /photos/{photoId}":                      (401,   403,   200,   404,   404,   404,   404),
    "DELETE /photos/{photoId}":                   (401,   403,   204,   204,   204,   204,   204),

    "GET /partnership":                           (401,   403,   200,   200,   200,   200,   200),
    "DELETE /partnership":                        (401,   403,   204,   204,   204,   204,   204),
    "POST /partnership/invitation":               (401,   403,   409,   201,   409,   201,   201),
    "DELETE /partnership/invitation":             (401,   403,   204,   204,   204,   204,   204),
    "POST /partnership/invitation/preview":       (401,   403,   200,   200,   200,   200,   200),
    "POST /partnership/invitation/accept":        (401,   403,   409,   204,   409,   204,   204),
    "GET /partnership/visits":                    (401,   403,   200,   404,   200,   404,   404),
    "GET /partnership/photos/{photoId}":          (401,   403,   404,   404,   200,   404,   404),
    "POST /partnership/reveals":                  (401,   403,   404,   404,   204,   404,   404),

    "GET /shares":                                (401,   200,   200,   200,   200,   200,   200),
    "POST /shares":                               (401,   404,   201,   404,   404,   404,   404),
    "DELETE /shares/{token}":                     (401,   404,   204,   404,   404,   404,   404),

    "GET /properties/{propertyId}/reviews":       (401,   200,   200,   200,   200,   200,   200),
    "GET /account/reviews":                       (401,   200,   200,   200,   200,   200,   200),
    "POST /reviews":                              (401,   201,   201,   201,   201,   201,   201),
    "GET /reviews/{reviewId}":                    (401,   200,   200,   200,   200,   200,   200),
    "PUT /reviews/{reviewId}":                    (401,   404,   200,   404,   404,   404,   404),
    "DELETE /reviews/{reviewId}":                 (401,   404,   204,   404,   404,   404,   404),
    "POST /reviews/{reviewId}/read":              (401,   204,   204,   204,   204,   204,   204),
    "POST /reviews/{reviewId}/report":            (401,   403,   403,   204,   204,   204,   204),
    "POST /reviews/{reviewId}/block":             (401,   204,   403,   204,   204,   204,   204),
    "GET /blocks":                                (401,   200,   200,   200,   200,   200,   200),
    "DELETE /blocks/{blockId}":                   (401,   404,   204,   404,   404,   404,   404),

    "GET /properties/{propertyId}/listing":       (401,   200,   200,   200,   200,   200,   200),
    "GET /properties/{propertyId}/seller-report": (401,   404,   404,   404,   404,   404,   200),
    "GET /listings":                              (401,   403,   403,   403,   403,   200,   200),
    "POST /claims":                               (401,   403,   403,   403,   403,   201,   201),
    "DELETE /claims/{claimId}":                   (401,   404,   404,   404,   404,   404,   204),
    "GET /concerns/unanswered":                   (401,   403,   403,   403,   403,   200,   200),
    "POST /concerns/{concernId}/answer":          (401,   403,   403,   403,   403,   403,   200),

    "GET /agents":                                (401,   200,   200,   200,   200,   200,   200),
    "GET /agents/suggestions":                    (401,   200,   200,   200,   200,   200,   200),
    "GET /agents/{agentId}":                      (401,   200,   200,   200,   200,   200,   200),
    "GET /agents/{agentId}/reviews":              (401,   200,   200,   200,   200,   200,   200),
    "GET /follows":                               (401,   403,   200,   200,   200,   200,   200),
    "POST /follows":                              (401,   403,   201,   201,   201,   403,   201),
    "DELETE /follows/{agentId}":                  (401,   403,   204,   204,   204,   204,   204),
    "GET /feed":                                  (401,   403,   200,   200,   200,   200,   200),
    "GET /stats":                                 (401,   403,   403,   403,   403,   200,   200),
    "GET /stats/reviews":                         (401,   403,   403,   403,   403,   200,   200),

    "GET /requests":                              (401,   403,   200,   200,   200,   200,   200),
    "POST /requests":                             (401,   403,   201,   201,   201,   201,   201),
    "GET /requests/agents":                       (401,   403,   200,   200,   200,   200,   200),
    "GET /requests/counts":                       (401,   403,   200,   200,   200,   200,   200),
    "GET /requests/options":                      (401,   403,   200,   200,   200,   200,   200),
    "GET /requests/{requestId}":                  (401,   403,   200,   404,   404,   404,   404),
    "DELETE /requests/{requestId}":               (401,   403,   204,   404,   404,   404,   404),
    "POST /requests/{requestId}/read":            (401,   403,   204,   404,   404,   404,   404),
    "GET /requests/received":                     (401,   403,   403,   403,   403,   200,   200),
    "POST /requests/{requestId}/answer":          (401,   403,   403,   403,   403,   200,   404),
    "POST /requests/{requestId}/decline":         (401,   403,   403,   403,   403,   204,   404),
}
# fmt: on

WRITE_OPERATIONS = [operation for operation in STATUS_TABLE if not operation.startswith("GET")]

# A review is public, under its author's name.
REVIEW_DISCLOSURES = {
    viewer: {"name"} for viewer in ("guest", "other_buyer", "partner", "agent", "listing_agent")
}

# The only responses that give another viewer any of the owner's markers.
DISCLOSURES = {
    "GET /partnership": {"partner": {"name"}},
    "GET /partnership/visits": {"partner": {"address", "note", "caption"}},
    "GET /properties/{propertyId}/reviews": REVIEW_DISCLOSURES,
    "GET /reviews/{reviewId}": REVIEW_DISCLOSURES,
    "GET /concerns/unanswered": {"listing_agent": {"name"}},
    "POST /concerns/{concernId}/answer": {"listing_agent": {"name"}},
    "GET /requests/received": {"agent": {"question"}},
    "POST /requests/{requestId}/answer": {"agent": {"question"}},
}

# The only requests by another viewer that change the owner's rows, and the models they change.
SIDE_EFFECTS = {
    "DELETE /account": {"partner": {"Partnership"}, "agent": {"Follow"}},
    "DELETE /partnership": {"partner": {"Partnership"}},
    "POST /reviews/{reviewId}/read": {viewer: {"Review"} for viewer in REVIEW_DISCLOSURES},
    "POST /concerns/{concernId}/answer": {"listing_agent": {"Concern"}},
    "POST /requests/{requestId}/answer": {"agent": {"OpinionRequest"}},
    "POST /requests/{requestId}/decline": {"agent": {"OpinionRequest"}},
}


def get_expected_statuses(operation):
    return dict(zip(VIEWERS, STATUS_TABLE[operation], strict=True))


def get_permitted_viewer(operation):
    """Return a viewer for whom `operation` succeeds, preferring those who have the most rows."""
    statuses = get_expected_statuses(operation)
    viewers = ("owner", "partner", "listing_agent", "agent", "guest")
    return next(viewer for viewer in viewers if statuses[viewer] < 300)
