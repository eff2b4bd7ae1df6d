openapi: 3.0.3
info:
  title: Porchnote API
  version: 1.0.0
paths:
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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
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
  responses:
    Refusal:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
