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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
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
