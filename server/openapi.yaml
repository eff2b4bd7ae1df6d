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
        name: target_id
        schema:
          type: string
          format: uuid
        description: Applies only with targetType.
      - in: query
        name: target_type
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
        acceptsRequests:
          type: boolean
        followerCount:
          type: integer
      required:
      - acceptsRequests
      - brokerage
      - followerCount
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
