openapi: 3.0.3
info:
  title: Mitthu API
  version: 1.0.0
  description: Hindi–Gujarati translation, word alternatives and transcription. Text and audio are processed and discarded.
paths:
  /translate:
    post:
      operationId: translateText
      summary: Translate text between Hindi and Gujarati.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TranslateRequest' }
      responses:
        '200':
          description: The translation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranslateResponse' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /alternatives:
    post:
      operationId: listAlternatives
      summary: List corrections and completions of one word, best first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlternativesRequest' }
      responses:
        '200':
          description: Distinct words, without the requested word itself.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlternativesResponse' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/Error' }
  /transcribe:
    post:
      operationId: transcribeAudio
      summary: Transcribe a recording.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/TranscribeRequest' }
      responses:
        '200':
          description: The transcript; empty for silence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranscribeResponse' }
        '400': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '415': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the model is loaded.
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthResponse' }
components:
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RateLimited:
      description: The address exceeded the route's rate limit.
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    Language:
      type: string
      enum: [hi, gu]
    TranslateRequest:
      type: object
      required: [text, from, to]
      properties:
        text: { type: string, minLength: 1, maxLength: 5000 }
        from: { $ref: '#/components/schemas/Language' }
        to: { $ref: '#/components/schemas/Language' }
    TranslateResponse:
      type: object
      required: [output]
      properties:
        output: { type: string }
    AlternativesRequest:
      type: object
      required: [word, lang, max]
      properties:
        word: { type: string, minLength: 1, maxLength: 64 }
        lang: { $ref: '#/components/schemas/Language' }
        max: { type: integer, minimum: 1, maximum: 5 }
    AlternativesResponse:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 5, items: { type: string } }
    TranscribeRequest:
      type: object
      required: [audio, lang]
      properties:
        audio:
          type: string
          format: binary
          description: An m4a or WebM recording of at most 4 MiB and 65 seconds.
        lang: { $ref: '#/components/schemas/Language' }
    TranscribeResponse:
      type: object
      required: [text]
      properties:
        text: { type: string }
    HealthResponse:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - not_found
        - method_not_allowed
        - payload_too_large
        - unsupported_media_type
        - text_too_long
        - unsupported_language
        - invalid_audio
        - audio_too_long
        - rate_limited
        - internal_error
        - model_unavailable
        - transcriber_not_configured
    ErrorResponse:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
