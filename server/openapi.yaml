openapi: 3.0.3
info:
  title: Porchnote API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    patch:
      operationId: accountPartialUpdate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountChangesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /account/reviews:
    get:
      operationId: accountReviewsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: propertyId
        schema:
          type: string
          format: uuid
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /agents:
    get:
      operationId: agentsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: onlyFollowed
        schema:
          type: boolean
          default: false
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - agents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAgentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /agents/{agentId}:
    get:
      operationId: agentsRetrieve
      parameters:
      - in: path
        name: agentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agent'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /agents/{agentId}/reviews:
    get:
      operationId: agentsReviewsList
      parameters:
      - in: path
        name: agentId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - agents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /agents/suggestions:
    get:
      operationId: agentsSuggestionsRetrieve
      tags:
      - agents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentSuggestions'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeInputRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/guest:
    post:
      operationId: authGuestCreate
      tags:
      - auth
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/login:
    post:
      operationId: authLoginCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginInputRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/password-reset:
    post:
      operationId: authPasswordResetCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasswordInputRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/register:
    post:
      operationId: authRegisterCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationInputRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /auth/upgrade:
    post:
      operationId: authUpgradeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /blocks:
    get:
      operationId: blocksList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuthorBlockList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /blocks/{blockId}:
    delete:
      operationId: blocksDestroy
      parameters:
      - in: path
        name: blockId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /claims:
    post:
      operationId: claimsCreate
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /claims/{claimId}:
    delete:
      operationId: claimsDestroy
      parameters:
      - in: path
        name: claimId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /concerns/{concernId}/answer:
    post:
      operationId: concernsAnswerCreate
      parameters:
      - in: path
        name: concernId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - concerns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConcernAnswerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /concerns/unanswered:
    get:
      operationId: concernsUnansweredList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - concerns
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnansweredConcernList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /contact:
    get:
      operationId: contactRetrieve
      tags:
      - contact
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /feed:
    get:
      operationId: feedList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - feed
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /follows:
    get:
      operationId: followsRetrieve
      tags:
      - follows
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Follows'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    post:
      operationId: followsCreate
      tags:
      - follows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Follows'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /follows/{agentId}:
    delete:
      operationId: followsDestroy
      parameters:
      - in: path
        name: agentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follows
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /geo/reverse:
    get:
      operationId: geoReverseRetrieve
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 85
          minimum: -85
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geo
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeoResultList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /geo/search:
    get:
      operationId: geoSearchRetrieve
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 85
          minimum: -85
        description: With `lng`, prefers results near this point.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - geo
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeoResultList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /health:
    get:
      operationId: healthRetrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /listings:
    get:
      operationId: listingsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership:
    get:
      operationId: partnershipRetrieve
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Partnership'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: partnershipDestroy
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/invitation:
    post:
      operationId: partnershipInvitationCreate
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartnerInvitation'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: partnershipInvitationDestroy
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/invitation/accept:
    post:
      operationId: partnershipInvitationAcceptCreate
      tags:
      - partnership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/invitation/preview:
    post:
      operationId: partnershipInvitationPreviewCreate
      description: Names the inviter. The code is in the body, which keeps it out
        of access logs.
      tags:
      - partnership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Partner'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/photos/{photoId}:
    get:
      operationId: partnershipPhotosRetrieve
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 2bc20af6bc64b19b
          default: full
          minLength: 1
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/reveals:
    post:
      operationId: partnershipRevealsCreate
      tags:
      - partnership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScoreRevealRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /partnership/visits:
    get:
      operationId: partnershipVisitsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - partnership
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPartnerVisitList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /photos:
    post:
      operationId: photosCreate
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /photos/{photoId}:
    get:
      operationId: photosRetrieve
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 2bc20af6bc64b19b
          default: full
          minLength: 1
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: photosDestroy
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties:
    get:
      operationId: propertiesMap
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          minLength: 1
        description: '`west,south,east,north` in degrees. Across the antimeridian,
          west exceeds east.'
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapContent'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    post:
      operationId: propertiesCreate
      description: Answers 200 for a new and an existing property alike, so neither
        can be told apart.
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PropertyInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/{propertyId}:
    get:
      operationId: propertiesRetrieve
      description: A property holds nothing private, so knowing its random id is enough
        to read it.
      parameters:
      - in: path
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PropertyDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/{propertyId}/listing:
    get:
      operationId: propertiesListingRetrieve
      parameters:
      - in: path
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PropertyListing'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/{propertyId}/reviews:
    get:
      operationId: propertiesReviewsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/{propertyId}/seller-report:
    get:
      operationId: propertiesSellerReportRetrieve
      parameters:
      - in: path
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SellerReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/duplicates:
    get:
      operationId: propertiesDuplicatesRetrieve
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 85
          minimum: -85
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuplicatePropertyList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /properties/nearby:
    get:
      operationId: propertiesNearbyList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 85
          minimum: -85
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: order
        schema:
          enum:
          - distance
          - score
          type: string
          x-spec-enum-id: ad38a3f4fc7ed03f
          default: distance
          minLength: 1
      tags:
      - properties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPropertyList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests:
    get:
      operationId: requestsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSentRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    post:
      operationId: requestsCreate
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/{requestId}:
    get:
      operationId: requestsRetrieve
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: requestsDestroy
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/{requestId}/answer:
    post:
      operationId: requestsAnswerCreate
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpinionInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/{requestId}/decline:
    post:
      operationId: requestsDeclineCreate
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/{requestId}/read:
    post:
      operationId: requestsReadCreate
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/agents:
    get:
      operationId: requestsAgentsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAgentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/counts:
    get:
      operationId: requestsCountsRetrieve
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestCounts'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/options:
    get:
      operationId: requestsOptionsRetrieve
      parameters:
      - in: query
        name: propertyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /requests/received:
    get:
      operationId: requestsReceivedList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - open
          - answered
          type: string
          x-spec-enum-id: f822e2215f67472d
          default: open
          minLength: 1
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReceivedRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /reviews:
    post:
      operationId: reviewsCreate
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /reviews/{reviewId}:
    get:
      operationId: reviewsRetrieve
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    put:
      operationId: reviewsUpdate
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewContentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    delete:
      operationId: reviewsDestroy
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /reviews/{reviewId}/block:
    post:
      operationId: reviewsBlockCreate
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /reviews/{reviewId}/read:
    post:
      operationId: reviewsReadCreate
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /reviews/{reviewId}/report:
    post:
      operationId: reviewsReportCreate
      parameters:
      - in: path
        name: reviewId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /shares:
    get:
      operationId: sharesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: targetId
        schema:
          type: string
          format: uuid
        description: Applies only with targetType.
      - in: query
        name: targetType
        schema:
          enum:
          - visit
          - shortlist
          - seller_report
          - review
          - property
          - agent
          type: string
          x-spec-enum-id: 1dfff202a5084069
          minLength: 1
      tags:
      - shares
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShareLinkList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    post:
      operationId: sharesCreate
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareLinkInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /shares/{token}:
    delete:
      operationId: sharesDestroy
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - shares
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /stats:
    get:
      operationId: statsRetrieve
      tags:
      - stats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentStats'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /stats/reviews:
    get:
      operationId: statsReviewsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - stats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewStatsList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /visits:
    get:
      operationId: visitsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ids
        schema:
          type: string
        description: Comma-separated. Omit for all visits.
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitList'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
    post:
      operationId: visitsCreate
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /visits/{visitId}:
    delete:
      operationId: visitsDestroy
      parameters:
      - in: path
        name: visitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
  /visits/manifest:
    get:
      operationId: visitsManifestRetrieve
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitManifest'
          description: ''
        4XX:
          $ref: '#/components/responses/Refusal'
  /visits/order:
    put:
      operationId: visitsOrderUpdate
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitOrderInputRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Refusal'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    Account:
      type: object
      description: A user, as only that user sees it.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          nullable: true
        displayName:
          type: string
        role:
          enum:
          - buyer
          - agent
          - guest
          type: string
          x-spec-enum-id: b7cb74b262bde57c
        isAnonymous:
          type: boolean
        wantsNotificationMail:
          type: boolean
        agentProfile:
          allOf:
          - $ref: '#/components/schemas/AgentProfile'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - agentProfile
      - createdAt
      - displayName
      - email
      - id
      - isAnonymous
      - role
      - wantsNotificationMail
    Agent:
      type: object
      description: A row of `list_agents`, as any user sees it.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        brokerage:
          type: string
        verified:
          type: boolean
        licenceNumber:
          type: string
        region:
          type: string
        followerCount:
          type: integer
        reviewCount:
          type: integer
      required:
      - brokerage
      - displayName
      - followerCount
      - id
      - licenceNumber
      - region
      - reviewCount
      - verified
    AgentByline:
      type: object
      description: An agent, as named on a review or a listing.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        brokerage:
          type: string
        verified:
          type: boolean
      required:
      - brokerage
      - displayName
      - id
      - verified
    AgentProfile:
      type: object
      properties:
        licenceNumber:
          type: string
        brokerage:
          type: string
        region:
          type: string
        verified:
          type: boolean
        isLicenceRejected:
          type: boolean
        acceptsRequests:
          type: boolean
        followerCount:
          type: integer
      required:
      - acceptsRequests
      - brokerage
      - followerCount
      - isLicenceRejected
      - licenceNumber
      - region
      - verified
    AgentProfileChangesRequest:
      type: object
      properties:
        licenceNumber:
          type: string
          minLength: 1
          maxLength: 30
        brokerage:
          type: string
          minLength: 1
          maxLength: 80
        region:
          enum:
          - AK
          - AL
          - AR
          - AZ
          - CA
          - CO
          - CT
          - DC
          - DE
          - FL
          - GA
          - GU
          - HI
          - IA
          - ID
          - IL
          - IN
          - KS
          - KY
          - LA
          - MA
          - MD
          - ME
          - MI
          - MN
          - MO
          - MS
          - MT
          - NC
          - ND
          - NE
          - NH
          - NJ
          - NM
          - NV
          - NY
          - OH
          - OK
          - OR
          - PA
          - PR
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VA
          - VI
          - VT
          - WA
          - WI
          - WV
          - WY
          type: string
          x-spec-enum-id: 8e4326db20afcae0
        acceptsRequests:
          type: boolean
    AgentProfileInputRequest:
      type: object
      properties:
        licenceNumber:
          type: string
          minLength: 1
          maxLength: 30
        brokerage:
          type: string
          minLength: 1
          maxLength: 80
        region:
          enum:
          - AK
          - AL
          - AR
          - AZ
          - CA
          - CO
          - CT
          - DC
          - DE
          - FL
          - GA
          - GU
          - HI
          - IA
          - ID
          - IL
          - IN
          - KS
          - KY
          - LA
          - MA
          - MD
          - ME
          - MI
          - MN
          - MO
          - MS
          - MT
          - NC
          - ND
          - NE
          - NH
          - NJ
          - NM
          - NV
          - NY
          - OH
          - OK
          - OR
          - PA
          - PR
          - RI
          - SC
          - SD
          - TN
          - TX
          - UT
          - VA
          - VI
          - VT
          - WA
          - WI
          - WV
          - WY
          type: string
          x-spec-enum-id: 8e4326db20afcae0
      required:
      - brokerage
      - licenceNumber
      - region
    AgentStats:
      type: object
      properties:
        totalReadCount:
          type: integer
        followerCount:
          type: integer
        dailyReads:
          type: array
          items:
            $ref: '#/components/schemas/DailyReads'
      required:
      - dailyReads
      - followerCount
      - totalReadCount
    AgentSuggestions:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Agent'
      required:
      - results
    AuthorBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - id
    CategoryAverages:
      type: object
      properties:
        layout:
          type: number
          format: double
        condition:
          type: number
          format: double
        light:
          type: number
          format: double
        location:
          type: number
          format: double
        value:
          type: number
          format: double
      required:
      - condition
      - layout
      - light
      - location
      - value
    CategoryComparisons:
      type: object
      properties:
        layout:
          $ref: '#/components/schemas/ScoreComparison'
        condition:
          $ref: '#/components/schemas/ScoreComparison'
        light:
          $ref: '#/components/schemas/ScoreComparison'
        location:
          $ref: '#/components/schemas/ScoreComparison'
        value:
          $ref: '#/components/schemas/ScoreComparison'
      required:
      - condition
      - layout
      - light
      - location
      - value
    Claim:
      type: object
      description: A claim, as only its agent sees it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - approved
          - rejected
          - released
          type: string
          x-spec-enum-id: 62c4604ab6c73157
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - status
    ClaimInputRequest:
      type: object
      properties:
        propertyId:
          type: string
          format: uuid
      required:
      - propertyId
    CodeInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        purpose:
          enum:
          - registration
          - password_reset
          type: string
          x-spec-enum-id: 28f3819083f5b9e6
      required:
      - email
      - purpose
    Concern:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        answer:
          type: string
          nullable: true
        answeredBy:
          type: string
          nullable: true
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          nullable: true
        canAnswer:
          type: boolean
          readOnly: true
      required:
      - answer
      - answeredAt
      - answeredBy
      - canAnswer
      - id
      - text
    ConcernAnswerRequest:
      type: object
      properties:
        answer:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - answer
    ConcernInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    Contact:
      type: object
      properties:
        email:
          type: string
      required:
      - email
    Credentials:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - access
      - refresh
      - user
    DailyReads:
      type: object
      properties:
        day:
          type: string
          format: date
        readCount:
          type: integer
      required:
      - day
      - readCount
    DuplicatePropertyList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Property'
      required:
      - results
    FollowInputRequest:
      type: object
      properties:
        agentId:
          type: string
          format: uuid
      required:
      - agentId
    Follows:
      type: object
      description: The agents that the caller follows.
      properties:
        agentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - agentIds
    GeoResult:
      type: object
      properties:
        resultType:
          enum:
          - address
          - street
          - city
          - postcode
          type: string
          x-spec-enum-id: 9b19a8d24f29dd76
        address:
          type: string
        unit:
          type: string
        city:
          type: string
        region:
          type: string
        postcode:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        placeRef:
          type: string
          nullable: true
      required:
      - address
      - city
      - lat
      - lng
      - placeRef
      - postcode
      - region
      - resultType
      - unit
    GeoResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GeoResult'
      required:
      - results
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    InvitationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    Listing:
      type: object
      description: A claim with its property, as only its agent sees it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - approved
          - rejected
          - released
          type: string
          x-spec-enum-id: 62c4604ab6c73157
        createdAt:
          type: string
          format: date-time
        property:
          $ref: '#/components/schemas/Property'
        unansweredCount:
          type: integer
      required:
      - createdAt
      - id
      - property
      - status
      - unansweredCount
    ListingAttributes:
      type: object
      properties:
        price:
          type: integer
          maximum: 1000000000
          minimum: 0
          nullable: true
        bedroomCount:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        bathroomCount:
          type: number
          format: double
          maximum: 99
          minimum: 0
          nullable: true
        squareFeet:
          type: integer
          maximum: 1000000
          minimum: 0
          nullable: true
        monthlyHoaDues:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
        url:
          type: string
      required:
      - url
    ListingAttributesInputRequest:
      type: object
      properties:
        price:
          type: integer
          maximum: 1000000000
          minimum: 0
          nullable: true
        bedroomCount:
          type: integer
          maximum: 99
          minimum: 0
          nullable: true
        bathroomCount:
          type: number
          format: double
          maximum: 99
          minimum: 0
          nullable: true
        squareFeet:
          type: integer
          maximum: 1000000
          minimum: 0
          nullable: true
        monthlyHoaDues:
          type: integer
          maximum: 100000
          minimum: 0
          nullable: true
        url:
          oneOf:
          - type: string
            default: ''
            maxLength: 2000
            pattern: ^https?://\S+$
          - type: string
            maxLength: 0
    LoginInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MapCluster:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        propertyCount:
          type: integer
      required:
      - lat
      - lng
      - propertyCount
    MapContent:
      type: object
      properties:
        pins:
          type: array
          items:
            $ref: '#/components/schemas/MapPin'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/MapCluster'
      required:
      - clusters
      - pins
    MapPin:
      type: object
      properties:
        id:
          type: string
          format: uuid
        address:
          type: string
        unit:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        reviewCount:
          type: integer
        avgScore:
          type: number
          format: double
      required:
      - address
      - avgScore
      - id
      - lat
      - lng
      - reviewCount
      - unit
    NewPasswordInputRequest:
      type: object
      description: Validates the password before any service runs, so a weak one does
        not use up the code.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
      - password
    NewReviewRequest:
      type: object
      properties:
        scores:
          $ref: '#/components/schemas/ReviewScoresRequest'
        positives:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 300
          maxItems: 20
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/ConcernInputRequest'
          maxItems: 20
        body:
          type: string
          minLength: 20
          maxLength: 5000
        id:
          type: string
          format: uuid
        propertyId:
          type: string
          format: uuid
      required:
      - body
      - concerns
      - id
      - positives
      - propertyId
      - scores
    OpinionInputRequest:
      type: object
      properties:
        answer:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - answer
    PaginatedAgentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Agent'
        next:
          type: string
          nullable: true
    PaginatedAuthorBlockList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuthorBlock'
        next:
          type: string
          nullable: true
    PaginatedListingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        next:
          type: string
          nullable: true
    PaginatedPartnerVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PartnerVisit'
        next:
          type: string
          nullable: true
    PaginatedPropertyList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Property'
        next:
          type: string
          nullable: true
    PaginatedReceivedRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedRequest'
        next:
          type: string
          nullable: true
    PaginatedReviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        next:
          type: string
          nullable: true
    PaginatedReviewStatsList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewStats'
        next:
          type: string
          nullable: true
    PaginatedSentRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SentRequest'
        next:
          type: string
          nullable: true
    PaginatedShareLinkList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShareLink'
        next:
          type: string
          nullable: true
    PaginatedUnansweredConcernList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnansweredConcern'
        next:
          type: string
          nullable: true
    PaginatedVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          nullable: true
    Partner:
      type: object
      properties:
        displayName:
          type: string
      required:
      - displayName
    PartnerInvitation:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    PartnerVisit:
      type: object
      description: A visit as its owner's partner sees it. It has no rank, which would
        hint at hidden scores.
      properties:
        id:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        visitedOn:
          type: string
          format: date
        note:
          type: string
        isScoreHidden:
          type: boolean
        scores:
          $ref: '#/components/schemas/VisitScores'
        computedScore:
          type: number
          format: double
          nullable: true
        status:
          enum:
          - to_see
          - visited
          - shortlisted
          - offer_made
          - passed
          type: string
          x-spec-enum-id: 6735a7e3feaeffed
        listingAttributes:
          $ref: '#/components/schemas/ListingAttributes'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        coverPhotoId:
          type: string
          format: uuid
          nullable: true
      required:
      - computedScore
      - coverPhotoId
      - id
      - isScoreHidden
      - listingAttributes
      - note
      - photos
      - property
      - scores
      - status
      - visitedOn
    Partnership:
      type: object
      properties:
        partner:
          allOf:
          - $ref: '#/components/schemas/Partner'
          nullable: true
        invitation:
          allOf:
          - $ref: '#/components/schemas/PartnerInvitation'
          nullable: true
      required:
      - invitation
      - partner
    PatchedAccountChangesRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        role:
          enum:
          - buyer
          - agent
          type: string
          x-spec-enum-id: 15163fa918e2f0a8
        wantsNotificationMail:
          type: boolean
        agentProfile:
          $ref: '#/components/schemas/AgentProfileChangesRequest'
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        width:
          type: integer
        height:
          type: integer
        takenAt:
          type: string
          format: date-time
        room:
          type: string
        caption:
          type: string
      required:
      - caption
      - height
      - id
      - room
      - takenAt
      - width
    PhotoInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        room:
          enum:
          - exterior
          - living
          - kitchen
          - dining
          - bedroom
          - bathroom
          - basement
          - garage
          - yard
          - view
          - ''
          type: string
          x-spec-enum-id: 0f61bb1c036c9abb
          default: ''
        caption:
          type: string
          default: ''
          maxLength: 200
        visitId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        takenAt:
          type: string
          format: date-time
      required:
      - file
      - id
      - visitId
    PhotoLabelInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        room:
          enum:
          - exterior
          - living
          - kitchen
          - dining
          - bedroom
          - bathroom
          - basement
          - garage
          - yard
          - view
          - ''
          type: string
          x-spec-enum-id: 0f61bb1c036c9abb
          default: ''
        caption:
          type: string
          default: ''
          maxLength: 200
      required:
      - id
    PositiveSummary:
      type: object
      properties:
        text:
          type: string
        reviewCount:
          type: integer
      required:
      - reviewCount
      - text
    Property:
      type: object
      description: The public fields of a property, as nested in visits, reviews and
        requests.
      properties:
        id:
          type: string
          format: uuid
        address:
          type: string
        unit:
          type: string
        city:
          type: string
        region:
          type: string
        postcode:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        placeRef:
          type: string
          nullable: true
        reviewCount:
          type: integer
        avgScore:
          type: number
          format: double
          nullable: true
      required:
      - address
      - avgScore
      - city
      - id
      - lat
      - lng
      - placeRef
      - postcode
      - region
      - reviewCount
      - unit
    PropertyDetail:
      type: object
      description: The public fields of a property, as nested in visits, reviews and
        requests.
      properties:
        id:
          type: string
          format: uuid
        address:
          type: string
        unit:
          type: string
        city:
          type: string
        region:
          type: string
        postcode:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        placeRef:
          type: string
          nullable: true
        reviewCount:
          type: integer
        avgScore:
          type: number
          format: double
          nullable: true
        categoryAverages:
          allOf:
          - $ref: '#/components/schemas/CategoryAverages'
          nullable: true
        publicRank:
          allOf:
          - $ref: '#/components/schemas/PublicRank'
          nullable: true
          readOnly: true
      required:
      - address
      - avgScore
      - categoryAverages
      - city
      - id
      - lat
      - lng
      - placeRef
      - postcode
      - publicRank
      - region
      - reviewCount
      - unit
    PropertyInputRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 85
          minimum: -85
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          maxLength: 20
      required:
      - address
      - lat
      - lng
    PropertyListing:
      type: object
      properties:
        listingAgent:
          allOf:
          - $ref: '#/components/schemas/AgentByline'
          nullable: true
        ownClaim:
          allOf:
          - $ref: '#/components/schemas/Claim'
          nullable: true
      required:
      - listingAgent
      - ownClaim
    PublicRank:
      type: object
      properties:
        rank:
          type: integer
        propertyCount:
          type: integer
          description: Reviewed properties within a mile.
      required:
      - propertyCount
      - rank
    QuestionInputRequest:
      type: object
      properties:
        propertyId:
          type: string
          format: uuid
        agentId:
          type: string
          format: uuid
          nullable: true
        question:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - propertyId
      - question
    ReceivedRequest:
      type: object
      description: A request, as an agent sees it. `createdOn` is a UTC date.
      properties:
        id:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        question:
          type: string
        answer:
          type: string
          nullable: true
        status:
          enum:
          - open
          - answered
          - declined
          - expired
          type: string
          x-spec-enum-id: 66930b1da1b65e83
        isDirect:
          type: boolean
        createdOn:
          type: string
          format: date
      required:
      - answer
      - createdOn
      - id
      - isDirect
      - property
      - question
      - status
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RegistrationInputRequest:
      type: object
      description: Validates the password before any service runs, so a weak one does
        not use up the code.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        role:
          enum:
          - buyer
          - agent
          type: string
          x-spec-enum-id: 15163fa918e2f0a8
        agentProfile:
          $ref: '#/components/schemas/AgentProfileInputRequest'
      required:
      - code
      - displayName
      - email
      - password
      - role
    RequestCounts:
      type: object
      properties:
        unreadReplyCount:
          type: integer
        openReceivedCount:
          type: integer
      required:
      - openReceivedCount
      - unreadReplyCount
    RequestOptions:
      type: object
      description: What would stop the caller from sending a request about a property.
      properties:
        openRequestId:
          type: string
          format: uuid
          nullable: true
        hasAvailableAgent:
          type: boolean
      required:
      - hasAvailableAgent
      - openRequestId
    Review:
      type: object
      description: A review, as any reader sees it. `readCount` is null except for
        its author.
      properties:
        id:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        author:
          $ref: '#/components/schemas/ReviewAuthor'
        authorRole:
          enum:
          - buyer
          - agent
          - guest
          type: string
          x-spec-enum-id: b7cb74b262bde57c
        scores:
          $ref: '#/components/schemas/ReviewScores'
        computedScore:
          type: number
          format: double
        positives:
          type: array
          items:
            type: string
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/Concern'
        body:
          type: string
        readCount:
          type: integer
          nullable: true
          readOnly: true
        isOwn:
          type: boolean
          readOnly: true
        status:
          enum:
          - published
          - hidden
          type: string
          x-spec-enum-id: 0e14d4e40325b919
        isRemoved:
          type: boolean
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - author
      - authorRole
      - body
      - computedScore
      - concerns
      - createdAt
      - editedAt
      - id
      - isOwn
      - isRemoved
      - positives
      - property
      - readCount
      - scores
      - status
    ReviewAuthor:
      type: object
      description: The author of a review. Only an agent's user id is public.
      properties:
        displayName:
          type: string
        isGuest:
          type: boolean
        isDeleted:
          type: boolean
        isListingAgent:
          type: boolean
        agent:
          allOf:
          - $ref: '#/components/schemas/AgentByline'
          nullable: true
      required:
      - agent
      - displayName
      - isDeleted
      - isGuest
      - isListingAgent
    ReviewContentRequest:
      type: object
      properties:
        scores:
          $ref: '#/components/schemas/ReviewScoresRequest'
        positives:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 300
          maxItems: 20
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/ConcernInputRequest'
          maxItems: 20
        body:
          type: string
          minLength: 20
          maxLength: 5000
      required:
      - body
      - concerns
      - positives
      - scores
    ReviewReportRequest:
      type: object
      properties:
        reason:
          enum:
          - discrimination
          - abuse
          - private_information
          - misinformation
          - spam
          - other
          type: string
          x-spec-enum-id: 2ccfc92ae18582f3
      required:
      - reason
    ReviewScores:
      type: object
      properties:
        layout:
          type: integer
          maximum: 5
          minimum: 1
        condition:
          type: integer
          maximum: 5
          minimum: 1
        light:
          type: integer
          maximum: 5
          minimum: 1
        location:
          type: integer
          maximum: 5
          minimum: 1
        value:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - condition
      - layout
      - light
      - location
      - value
    ReviewScoresRequest:
      type: object
      properties:
        layout:
          type: integer
          maximum: 5
          minimum: 1
        condition:
          type: integer
          maximum: 5
          minimum: 1
        light:
          type: integer
          maximum: 5
          minimum: 1
        location:
          type: integer
          maximum: 5
          minimum: 1
        value:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - condition
      - layout
      - light
      - location
      - value
    ReviewStats:
      type: object
      description: A review's read count, as only its author sees it.
      properties:
        id:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        readCount:
          type: integer
        status:
          enum:
          - published
          - hidden
          type: string
          x-spec-enum-id: 0e14d4e40325b919
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - property
      - readCount
      - status
    ScoreComparison:
      type: object
      properties:
        score:
          type: number
          format: double
          nullable: true
        nearbyScore:
          type: number
          format: double
          nullable: true
        difference:
          type: number
          format: double
          nullable: true
      required:
      - difference
      - nearbyScore
      - score
    ScoreHistoryPoint:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
        timeFraction:
          type: number
          format: double
          description: 0 at the first review, 1 at the latest.
        reviewScore:
          type: number
          format: double
        runningAverage:
          type: number
          format: double
      required:
      - createdAt
      - reviewScore
      - runningAverage
      - timeFraction
    ScoreRevealRequest:
      type: object
      properties:
        propertyId:
          type: string
          format: uuid
      required:
      - propertyId
    SellerReport:
      type: object
      properties:
        property:
          $ref: '#/components/schemas/Property'
        publicRank:
          allOf:
          - $ref: '#/components/schemas/PublicRank'
          nullable: true
        nearbyPropertyCount:
          type: integer
        overall:
          $ref: '#/components/schemas/ScoreComparison'
        categories:
          $ref: '#/components/schemas/CategoryComparisons'
        scoreHistory:
          type: array
          items:
            $ref: '#/components/schemas/ScoreHistoryPoint'
        positives:
          type: array
          items:
            $ref: '#/components/schemas/PositiveSummary'
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/Concern'
        answeredConcernCount:
          type: integer
      required:
      - answeredConcernCount
      - categories
      - concerns
      - nearbyPropertyCount
      - overall
      - positives
      - property
      - publicRank
      - scoreHistory
    SentRequest:
      type: object
      description: A request, as only its buyer sees it.
      properties:
        id:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        question:
          type: string
        answer:
          type: string
          nullable: true
        status:
          enum:
          - open
          - answered
          - declined
          - expired
          type: string
          x-spec-enum-id: 66930b1da1b65e83
        isDirect:
          type: boolean
        agent:
          allOf:
          - $ref: '#/components/schemas/AgentByline'
          nullable: true
        hasUnreadReply:
          type: boolean
        createdAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - agent
      - answer
      - answeredAt
      - createdAt
      - hasUnreadReply
      - id
      - isDirect
      - property
      - question
      - status
    ShareLink:
      type: object
      description: A link as its creator sees it.
      properties:
        token:
          type: string
        url:
          type: string
        targetType:
          enum:
          - visit
          - shortlist
          - seller_report
          - review
          - property
          - agent
          type: string
          x-spec-enum-id: 1dfff202a5084069
        title:
          type: string
          readOnly: true
        showsPhotosAndScores:
          type: boolean
        showsListingAttributes:
          type: boolean
        showsNotes:
          type: boolean
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - expiresAt
      - showsListingAttributes
      - showsNotes
      - showsPhotosAndScores
      - targetType
      - title
      - token
      - url
    ShareLinkInputRequest:
      type: object
      description: A shortlist takes `visitIds`. Every other `targetType` takes `targetId`.
      properties:
        targetType:
          enum:
          - visit
          - shortlist
          - seller_report
          - review
          - property
          - agent
          type: string
          x-spec-enum-id: 1dfff202a5084069
        targetId:
          type: string
          format: uuid
        visitIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
          minItems: 2
        showsPhotosAndScores:
          type: boolean
        showsListingAttributes:
          type: boolean
        showsNotes:
          type: boolean
      required:
      - targetType
    UnansweredConcern:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        reviewId:
          type: string
          format: uuid
        authorName:
          type: string
        property:
          $ref: '#/components/schemas/Property'
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - id
      - property
      - reviewId
      - text
    Visit:
      type: object
      description: A visit as its owner sees it.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        mutationIds:
          type: array
          items:
            type: string
            format: uuid
        property:
          $ref: '#/components/schemas/Property'
        visitedOn:
          type: string
          format: date
        note:
          type: string
        scores:
          $ref: '#/components/schemas/VisitScores'
        overallOverride:
          type: integer
          nullable: true
        computedScore:
          type: number
          format: double
          nullable: true
        status:
          enum:
          - to_see
          - visited
          - shortlisted
          - offer_made
          - passed
          type: string
          x-spec-enum-id: 6735a7e3feaeffed
        listingAttributes:
          $ref: '#/components/schemas/ListingAttributes'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        coverPhotoId:
          type: string
          format: uuid
          nullable: true
        rank:
          type: integer
        updatedAt:
          type: string
          format: date-time
      required:
      - computedScore
      - coverPhotoId
      - id
      - listingAttributes
      - mutationIds
      - note
      - overallOverride
      - photos
      - property
      - rank
      - scores
      - status
      - updatedAt
      - version
      - visitedOn
    VisitConflict:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties: {}
        visit:
          $ref: '#/components/schemas/Visit'
      required:
      - code
      - fieldErrors
      - message
      - visit
    VisitInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mutationId:
          type: string
          format: uuid
        baseVersion:
          type: integer
          minimum: 0
          description: 0 for a new visit.
        baseMutationId:
          type: string
          format: uuid
          description: The mutation that produced `baseVersion`.
        propertyId:
          type: string
          format: uuid
        visitedOn:
          type: string
          format: date
        note:
          type: string
          maxLength: 5000
        scores:
          $ref: '#/components/schemas/VisitScoresRequest'
        overallOverride:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        status:
          enum:
          - to_see
          - visited
          - shortlisted
          - offer_made
          - passed
          type: string
          x-spec-enum-id: 6735a7e3feaeffed
        listingAttributes:
          $ref: '#/components/schemas/ListingAttributesInputRequest'
        coverPhotoId:
          type: string
          format: uuid
          nullable: true
        photoLabels:
          type: array
          items:
            $ref: '#/components/schemas/PhotoLabelInputRequest'
        rank:
          type: integer
          minimum: 1
      required:
      - baseVersion
      - id
      - mutationId
      - note
      - propertyId
      - scores
      - visitedOn
    VisitManifest:
      type: object
      properties:
        visits:
          type: array
          items:
            $ref: '#/components/schemas/VisitVersion'
          description: In rank order.
        deletedVisitIds:
          type: array
          items:
            type: string
            format: uuid
        deletedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - deletedPhotoIds
      - deletedVisitIds
      - visits
    VisitOrderInputRequest:
      type: object
      properties:
        visitIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - visitIds
    VisitScores:
      type: object
      properties:
        layout:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        condition:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        light:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        location:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        value:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
    VisitScoresRequest:
      type: object
      properties:
        layout:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        condition:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        light:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        location:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        value:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
    VisitVersion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        mutationId:
          type: string
          format: uuid
          description: The mutation that produced `version`.
      required:
      - id
      - mutationId
      - version
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: object
              properties:
                code:
                  type: string
                message:
                  type: string
              required:
              - code
              - message
      required:
      - code
      - message
      - fieldErrors
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Refusal:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
