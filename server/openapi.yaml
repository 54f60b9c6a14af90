openapi: 3.0.3
info:
  title: Starnest API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      tags:
      - account
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: account_destroy
      tags:
      - account
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/export:
    get:
      operationId: account_export_retrieve
      tags:
      - account
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/password:
    put:
      operationId: account_password_update
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/review:
    post:
      operationId: account_review_create
      tags:
      - account
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/magic:
    post:
      operationId: auth_magic_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/magic/code:
    post:
      operationId: auth_magic_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MagicLinkSession'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/magic/token:
    post:
      operationId: auth_magic_token_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MagicLinkSession'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: auth_signup_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars:
    get:
      operationId: calendars_list
      tags:
      - calendars
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/{id}:
    patch:
      operationId: calendars_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCalendarUpdateRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: calendars_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendars
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/feeds:
    post:
      operationId: calendars_feeds_create
      tags:
      - calendars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/google:
    get:
      operationId: calendars_google_retrieve
      tags:
      - calendars
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoogleStatus'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/google/accounts/{id}:
    delete:
      operationId: calendars_google_accounts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calendars
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/google/complete:
    post:
      operationId: calendars_google_complete_create
      tags:
      - calendars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleCompletionRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoogleAccount'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/google/connect:
    post:
      operationId: calendars_google_connect_create
      tags:
      - calendars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleConnectRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GoogleConsent'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /calendars/sync:
    post:
      operationId: calendars_sync_create
      description: Syncs every enabled calendar. A failure is reported in that link's
        status. Calendars that are unfinished after 30 s are synced in the background.
      tags:
      - calendars
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarLink'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cities:
    get:
      operationId: cities_list
      parameters:
      - in: query
        name: query
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - cities
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /completions:
    post:
      operationId: completions_create
      tags:
      - completions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompletionInputRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletionResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /completions/{id}/undo:
    post:
      operationId: completions_undo_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - completions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UndoRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletionResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /completions/batch:
    post:
      operationId: completions_batch_create
      tags:
      - completions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompletionBatchRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Version'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_list
      tags:
      - events
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: events_create
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{id}:
    get:
      operationId: events_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: events_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventUpdateRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: events_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{id}/occurrences/{occurrence_date}:
    put:
      operationId: events_occurrences_update
      description: Replaces one occurrence of a series by a single event.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: occurrence_date
        schema:
          type: string
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SingleEventRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: events_occurrences_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: occurrence_date
        schema:
          type: string
        required: true
      tags:
      - events
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/later:
    get:
      operationId: events_later_list
      description: The next occurrence of each local event that has none in the snapshot.
      tags:
      - events
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EventOccurrence'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /excused-periods:
    post:
      operationId: excused_periods_create
      tags:
      - excused-periods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExcusedPeriodInputRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExcusedPeriod'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /excused-periods/{id}:
    delete:
      operationId: excused_periods_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - excused-periods
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /household:
    get:
      operationId: household_retrieve
      tags:
      - household
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: household_create
      tags:
      - household
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HouseholdRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: household_partial_update
      tags:
      - household
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHouseholdSettingsRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations:
    get:
      operationId: invitations_list
      tags:
      - invitations
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: invitations_create
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInvitationRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedInvitation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/{invitation_id}:
    delete:
      operationId: invitations_destroy
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/accept:
    post:
      operationId: invitations_accept_create
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationAcceptanceRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/preview:
    post:
      operationId: invitations_preview_create
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPreview'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: members_list
      tags:
      - members
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: members_create
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}:
    patch:
      operationId: members_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberProfileRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: members_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/broken-streak/dismiss:
    post:
      operationId: members_broken_streak_dismiss_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/goal:
    put:
      operationId: members_goal_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoalRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Goal'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/history:
    get:
      operationId: members_history_list
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HistoryDay'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/ledger:
    get:
      operationId: members_ledger_list
      parameters:
      - in: query
        name: before
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LedgerEntry'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/order:
    put:
      operationId: members_order_update
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberOrderRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /parents:
    get:
      operationId: parents_list
      tags:
      - parents
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Parent'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /parents/{parent_id}:
    delete:
      operationId: parents_destroy
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parents
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /parents/{parent_id}/ownership:
    post:
      operationId: parents_ownership_create
      parameters:
      - in: path
        name: parent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parents
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Parent'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    get:
      operationId: photos_list
      tags:
      - photos
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: photos_create
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{photo_id}:
    delete:
      operationId: photos_destroy
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{photo_id}/file:
    get:
      operationId: photos_file_retrieve
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{photo_id}/thumbnail:
    get:
      operationId: photos_thumbnail_retrieve
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/batch-delete:
    post:
      operationId: photos_batch_delete_create
      tags:
      - photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoIdsRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /redeem:
    post:
      operationId: redeem_create
      tags:
      - redeem
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntry'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rewards:
    post:
      operationId: rewards_create
      tags:
      - rewards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RewardCreateRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reward'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rewards/{id}:
    patch:
      operationId: rewards_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rewards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRewardInputRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reward'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: rewards_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rewards
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routines:
    get:
      operationId: routines_list
      tags:
      - routines
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: routines_create
      tags:
      - routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoutineCreateRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routines/{id}:
    put:
      operationId: routines_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoutineReplaceRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: routines_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRoutineActiveRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: routines_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routines
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routines/batch:
    post:
      operationId: routines_batch_create
      tags:
      - routines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoutineBatchRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Routine'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /star-adjustments:
    post:
      operationId: star_adjustments_create
      tags:
      - star-adjustments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StarAdjustmentRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntry'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription:
    get:
      operationId: subscription_retrieve
      tags:
      - subscription
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubscriptionDetails'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription/purchases:
    post:
      operationId: subscription_purchases_create
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubscriptionDetails'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: sync_retrieve
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
      tags:
      - sync
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snapshot'
          description: ''
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /timezones:
    get:
      operationId: timezones_retrieve
      tags:
      - timezones
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  type: string
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/completions:
    post:
      operationId: tv_completions_create
      tags:
      - tv
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompletionInputRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletionResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/completions/{id}/undo:
    post:
      operationId: tv_completions_undo_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tv
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UndoRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletionResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/device:
    get:
      operationId: tv_device_retrieve
      tags:
      - tv
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TvDevice'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/device/code:
    post:
      operationId: tv_device_code_create
      tags:
      - tv
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/devices:
    get:
      operationId: tv_devices_list
      tags:
      - tv
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TvDevice'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: tv_devices_create
      tags:
      - tv
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TvRegistration'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/devices/{id}:
    patch:
      operationId: tv_devices_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tv
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTvNameRequest'
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TvDevice'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: tv_devices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tv
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tv/pair:
    post:
      operationId: tv_pair_create
      tags:
      - tv
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairTvRequest'
        required: true
      security:
      - tvToken: []
      - accountToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TvDevice'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        is_owner:
          type: boolean
        household_id:
          type: string
          format: uuid
          nullable: true
        has_password:
          type: boolean
        needs_review:
          type: boolean
      required:
      - email
      - has_password
      - household_id
      - id
      - is_owner
      - needs_review
    BrokenStreak:
      type: object
      properties:
        local_date:
          type: string
          format: date
        streak:
          type: integer
      required:
      - local_date
      - streak
    CalendarLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - local
          - google
          - feed
          type: string
          x-spec-enum-id: 2ddeb5e487d9f818
          readOnly: true
        google_account_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        google_calendar_id:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        color:
          type: string
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        enabled:
          type: boolean
          readOnly: true
        hides_private_titles:
          type: boolean
          readOnly: true
        status:
          enum:
          - ok
          - auth_error
          - error
          type: string
          x-spec-enum-id: 218edecbe1fca82b
          readOnly: true
        error_code:
          type: string
          readOnly: true
        last_sync_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - color
      - enabled
      - error_code
      - google_account_id
      - google_calendar_id
      - hides_private_titles
      - id
      - last_sync_at
      - member_id
      - name
      - source
      - status
    City:
      type: object
      properties:
        name:
          type: string
        country:
          type: string
        region:
          type: string
        label:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timezone:
          type: string
      required:
      - country
      - label
      - lat
      - lon
      - name
      - region
      - timezone
    Completion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        local_date:
          type: string
          format: date
        completed_at:
          type: string
          format: date-time
        source:
          enum:
          - tv
          - phone
          type: string
          x-spec-enum-id: 61c9147098d1a521
        stars_awarded:
          type: integer
        undone:
          type: boolean
        undone_at:
          type: string
          format: date-time
          nullable: true
        undone_source:
          enum:
          - tv
          - phone
          - null
          type: string
          x-spec-enum-id: 61c9147098d1a521
          nullable: true
      required:
      - completed_at
      - id
      - local_date
      - member_id
      - source
      - stars_awarded
      - task_id
      - undone
      - undone_at
      - undone_source
    CompletionBatchRequest:
      type: object
      properties:
        completions:
          type: array
          items:
            $ref: '#/components/schemas/CompletionInputRequest'
      required:
      - completions
    CompletionInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        local_date:
          type: string
          format: date
        completed_at:
          type: string
          format: date-time
      required:
      - local_date
      - member_id
      - task_id
    CompletionResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        task_id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        local_date:
          type: string
          format: date
        completed_at:
          type: string
          format: date-time
        source:
          enum:
          - tv
          - phone
          type: string
          x-spec-enum-id: 61c9147098d1a521
        stars_awarded:
          type: integer
        undone:
          type: boolean
        undone_at:
          type: string
          format: date-time
          nullable: true
        undone_source:
          enum:
          - tv
          - phone
          - null
          type: string
          x-spec-enum-id: 61c9147098d1a521
          nullable: true
        version:
          type: integer
      required:
      - completed_at
      - id
      - local_date
      - member_id
      - source
      - stars_awarded
      - task_id
      - undone
      - undone_at
      - undone_source
      - version
    CreatedInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        expires_at:
          type: string
          format: date-time
        code:
          type: string
          nullable: true
          description: Null when it is sent by email.
        url:
          type: string
          format: uri
          nullable: true
          description: Null when it is sent by email.
      required:
      - code
      - email
      - expires_at
      - id
      - url
    DaySummary:
      type: object
      properties:
        local_date:
          type: string
          format: date
        tasks_due:
          type: integer
        tasks_done:
          type: integer
        complete:
          type: boolean
        excused:
          type: boolean
      required:
      - complete
      - excused
      - local_date
      - tasks_done
      - tasks_due
    Error:
      type: object
      required:
      - code
      - detail
      properties:
        code:
          type: string
          enum:
          - already_in_household
          - completion_out_of_range
          - conflict
          - damaged_image
          - duplicate_calendar
          - duplicate_completion
          - email_taken
          - feed_not_calendar
          - feed_private_address
          - feed_too_complex
          - feed_too_large
          - feed_unreachable
          - google_calendar_missing
          - google_consent_invalid
          - google_grant_refused
          - google_scope_missing
          - google_unavailable
          - household_deletion_unconfirmed
          - household_exists
          - household_required
          - image_too_large
          - insufficient_stars
          - internal_error
          - invalid_credentials
          - invalid_invitation
          - invalid_pairing_code
          - invalid_purchase
          - invalid_sign_in_code
          - limit_exceeded
          - locked_out
          - malformed_body
          - method_not_allowed
          - not_authenticated
          - not_found
          - payload_too_large
          - permission_denied
          - photo_limit_reached
          - purchase_in_use
          - purchase_pending
          - rate_limited
          - service_unavailable
          - stale_edit
          - stars_already_spent
          - store_unavailable
          - subscription_inactive
          - undo_window_expired
          - unsupported_image
          - validation_failed
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        member_id:
          type: string
          format: uuid
          nullable: true
        all_day:
          type: boolean
          default: false
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: Exclusive.
        repeat:
          enum:
          - never
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: d4152eb757d9ad27
          default: never
        repeat_days:
          type: integer
          maximum: 127
          minimum: 0
          default: 0
          description: Monday = 1 to Sunday = 64.
        repeat_until:
          type: string
          format: date
          nullable: true
          description: Inclusive.
      required:
      - title
    EventOccurrence:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The occurrences of a series share the Event's id.
        source:
          enum:
          - local
          - google
          - feed
          type: string
          x-spec-enum-id: 2ddeb5e487d9f818
        title:
          type: string
        member_id:
          type: string
          format: uuid
          nullable: true
        calendar_link_ids:
          type: array
          items:
            type: string
            format: uuid
        occurrence_date:
          type: string
          format: date
          nullable: true
          description: Identifies an occurrence of a repeating local event.
        all_day:
          type: boolean
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: Exclusive.
      required:
      - all_day
      - calendar_link_ids
      - end
      - end_date
      - id
      - member_id
      - occurrence_date
      - source
      - start
      - start_date
      - title
    EventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        member_id:
          type: string
          format: uuid
          nullable: true
        all_day:
          type: boolean
          default: false
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: Exclusive.
        repeat:
          enum:
          - never
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: d4152eb757d9ad27
          default: never
        repeat_days:
          type: integer
          maximum: 127
          minimum: 0
          default: 0
          description: Monday = 1 to Sunday = 64.
        repeat_until:
          type: string
          format: date
          nullable: true
          description: Inclusive.
      required:
      - title
    ExcusedPeriod:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        first_date:
          type: string
          format: date
          readOnly: true
        last_date:
          type: string
          format: date
          readOnly: true
        repeats_biweekly:
          type: boolean
          readOnly: true
        note:
          type: string
          readOnly: true
      required:
      - first_date
      - id
      - last_date
      - member_ids
      - note
      - repeats_biweekly
    ExcusedPeriodInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        first_date:
          type: string
          format: date
        last_date:
          type: string
          format: date
        repeats_biweekly:
          type: boolean
          default: false
        note:
          type: string
          maxLength: 200
      required:
      - first_date
      - last_date
      - member_ids
    FeedRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        member_id:
          type: string
          format: uuid
          nullable: true
        hides_private_titles:
          type: boolean
        id:
          type: string
          format: uuid
        url:
          type: string
          minLength: 1
          format: uri
          maxLength: 2048
      required:
      - color
      - name
      - url
    ForecastDay:
      type: object
      properties:
        date:
          type: string
          format: date
        icon:
          enum:
          - sun
          - moon
          - mostly_sun
          - partly_cloud
          - cloud
          - fog
          - showers
          - rain
          - snow
          - thunderstorm
          type: string
          x-spec-enum-id: 5a1cfd624c6477e8
        description:
          type: string
        temp_min:
          type: number
          format: double
        temp_max:
          type: number
          format: double
      required:
      - date
      - description
      - icon
      - temp_max
      - temp_min
    Goal:
      type: object
      properties:
        reward_id:
          type: string
          format: uuid
          nullable: true
      required:
      - reward_id
    GoalRequest:
      type: object
      properties:
        reward_id:
          type: string
          format: uuid
          nullable: true
      required:
      - reward_id
    GoogleAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          readOnly: true
      required:
      - email
      - id
    GoogleCompletionRequest:
      type: object
      properties:
        completion_code:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - completion_code
    GoogleConnectRequest:
      type: object
      properties:
        return_url:
          type: string
          minLength: 1
          default: starnest://calendars
          maxLength: 2048
        google_account_id:
          type: string
          format: uuid
          nullable: true
          description: The account to preselect when reconnecting.
    GoogleConsent:
      type: object
      properties:
        consent_url:
          type: string
      required:
      - consent_url
    GoogleStatus:
      type: object
      properties:
        is_available:
          type: boolean
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/GoogleAccount'
      required:
      - accounts
      - is_available
    Health:
      type: object
      properties:
        database:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
        redis:
          enum:
          - ok
          - unavailable
          - not_configured
          type: string
          x-spec-enum-id: 1aed5e8f68d667ed
      required:
      - database
      - redis
    HistoryDay:
      type: object
      properties:
        local_date:
          type: string
          format: date
        tasks_due:
          type: integer
        tasks_done:
          type: integer
        complete:
          type: boolean
        excused:
          type: boolean
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/HistoryTask'
      required:
      - complete
      - excused
      - local_date
      - tasks
      - tasks_done
      - tasks_due
    HistoryTask:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        icon:
          type: string
        stars:
          type: integer
        completion:
          allOf:
          - $ref: '#/components/schemas/Completion'
          nullable: true
      required:
      - completion
      - icon
      - id
      - stars
      - title
    Household:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        timezone:
          type: string
          maxLength: 64
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        place_label:
          type: string
          maxLength: 200
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
        clock_format:
          enum:
          - 12
          - 24
          type: integer
          x-spec-enum-id: 2468844c13513a82
        idle_minutes:
          type: integer
          maximum: 30
          minimum: 1
        slide_seconds:
          type: integer
          maximum: 60
          minimum: 5
        night_hours_enabled:
          type: boolean
        night_starts_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        night_ends_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        later_blocks_view_only:
          type: boolean
        setup_checklist_dismissed:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - lat
      - lon
      - name
      - place_label
      - timezone
    HouseholdRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        place_label:
          type: string
          minLength: 1
          maxLength: 200
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
        clock_format:
          enum:
          - 12
          - 24
          type: integer
          x-spec-enum-id: 2468844c13513a82
        idle_minutes:
          type: integer
          maximum: 30
          minimum: 1
        slide_seconds:
          type: integer
          maximum: 60
          minimum: 5
        night_hours_enabled:
          type: boolean
        night_starts_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        night_ends_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        later_blocks_view_only:
          type: boolean
        setup_checklist_dismissed:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - lat
      - lon
      - name
      - place_label
      - timezone
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - email
      - expires_at
      - id
    InvitationAcceptanceRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 128
        confirm_household_deletion:
          type: boolean
          default: false
          description: Required of a sole owner, whose household is deleted.
      required:
      - code
    InvitationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
    InvitationPreview:
      type: object
      properties:
        household_id:
          type: string
          format: uuid
        household_name:
          type: string
        inviter_email:
          type: string
          format: email
      required:
      - household_id
      - household_name
      - inviter_email
    LedgerEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        delta:
          type: integer
        reason:
          enum:
          - task
          - undo
          - redeem
          - adjust
          type: string
          x-spec-enum-id: b9ccca39bce6a9f0
        note:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - delta
      - id
      - member_id
      - note
      - reason
    MagicLinkCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        purpose:
          enum:
          - sign_in
          - reset_password
          type: string
          x-spec-enum-id: 4d987367bb65a037
          default: sign_in
      required:
      - email
    MagicLinkSession:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
        purpose:
          enum:
          - sign_in
          - reset_password
          type: string
          x-spec-enum-id: 4d987367bb65a037
        is_password_revoked:
          type: boolean
      required:
      - account
      - is_password_revoked
      - purpose
      - token
    MagicLinkTokenRequest:
      type: object
      properties:
        link_token:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - link_token
    Member:
      type: object
      properties:
        name:
          type: string
          maxLength: 30
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        avatar:
          type: string
          maxLength: 32
        role:
          enum:
          - child
          - parent
          type: string
          x-spec-enum-id: 65a61d5e1deb4a24
        id:
          type: string
          format: uuid
        sort:
          type: integer
          readOnly: true
        star_balance:
          type: integer
          readOnly: true
        current_streak:
          type: integer
          readOnly: true
        best_streak:
          type: integer
          readOnly: true
      required:
      - avatar
      - best_streak
      - color
      - current_streak
      - name
      - role
      - sort
      - star_balance
    MemberOrderRequest:
      type: object
      properties:
        member_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - member_ids
    MemberRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        avatar:
          type: string
          minLength: 1
          maxLength: 32
        role:
          enum:
          - child
          - parent
          type: string
          x-spec-enum-id: 65a61d5e1deb4a24
        id:
          type: string
          format: uuid
      required:
      - avatar
      - color
      - name
      - role
    NewInvitationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          description: Blank for a link to share.
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
    PairTvRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - name
    PairingCode:
      type: object
      properties:
        pairing_code:
          type: string
        code_expires_at:
          type: string
          format: date-time
      required:
      - code_expires_at
      - pairing_code
    Parent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        is_owner:
          type: boolean
      required:
      - email
      - id
      - is_owner
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          default: ''
          maxLength: 128
        new_password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - new_password
    PatchedCalendarUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        member_id:
          type: string
          format: uuid
          nullable: true
        hides_private_titles:
          type: boolean
        enabled:
          type: boolean
    PatchedEventUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        member_id:
          type: string
          format: uuid
          nullable: true
        all_day:
          type: boolean
          default: false
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: Exclusive.
        repeat:
          enum:
          - never
          - daily
          - weekly
          - monthly
          - yearly
          type: string
          x-spec-enum-id: d4152eb757d9ad27
          default: never
        repeat_days:
          type: integer
          maximum: 127
          minimum: 0
          default: 0
          description: Monday = 1 to Sunday = 64.
        repeat_until:
          type: string
          format: date
          nullable: true
          description: Inclusive.
    PatchedHouseholdSettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        place_label:
          type: string
          minLength: 1
          maxLength: 200
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
        clock_format:
          enum:
          - 12
          - 24
          type: integer
          x-spec-enum-id: 2468844c13513a82
        idle_minutes:
          type: integer
          maximum: 30
          minimum: 1
        slide_seconds:
          type: integer
          maximum: 60
          minimum: 5
        night_hours_enabled:
          type: boolean
        night_starts_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        night_ends_at:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$
        later_blocks_view_only:
          type: boolean
        setup_checklist_dismissed:
          type: boolean
    PatchedMemberProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        avatar:
          type: string
          minLength: 1
          maxLength: 32
        role:
          enum:
          - child
          - parent
          type: string
          x-spec-enum-id: 65a61d5e1deb4a24
    PatchedRewardInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        icon:
          type: string
          minLength: 1
          maxLength: 32
        cost:
          type: integer
          maximum: 10000
          minimum: 1
    PatchedRoutineActiveRequest:
      type: object
      properties:
        active:
          type: boolean
    PatchedTvNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - height
      - id
      - width
    PhotoIdsRequest:
      type: object
      properties:
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - photo_ids
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
    PurchaseRequest:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        purchase_token:
          type: string
          minLength: 1
          maxLength: 16384
      required:
      - purchase_token
      - store
    RedeemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 200
        amount:
          type: integer
          minimum: 1
      required:
      - amount
      - member_id
    Reward:
      type: object
      properties:
        title:
          type: string
          maxLength: 80
        icon:
          type: string
          maxLength: 32
        cost:
          type: integer
          maximum: 10000
          minimum: 1
        id:
          type: string
          format: uuid
        goal_member_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - cost
      - goal_member_ids
      - icon
      - id
      - title
    RewardCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        icon:
          type: string
          minLength: 1
          maxLength: 32
        cost:
          type: integer
          maximum: 10000
          minimum: 1
        id:
          type: string
          format: uuid
      required:
      - cost
      - icon
      - title
    Routine:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        days:
          type: integer
          maximum: 127
          minimum: 0
        block:
          enum:
          - morning
          - afternoon
          - evening
          type: string
          x-spec-enum-id: fa12b11232fd9e12
        active:
          type: boolean
          default: true
        recurrence:
          enum:
          - weekly
          - biweekly
          - once
          type: string
          x-spec-enum-id: 8eab0326f04fd71c
          default: weekly
        anchor_date:
          type: string
          format: date
          nullable: true
        id:
          type: string
          format: uuid
        updated_at:
          type: string
          format: date-time
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
      required:
      - block
      - days
      - id
      - member_id
      - tasks
      - title
      - updated_at
    RoutineBatchRequest:
      type: object
      properties:
        routines:
          type: array
          items:
            $ref: '#/components/schemas/RoutineCreateRequest'
      required:
      - routines
    RoutineCreateRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        days:
          type: integer
          maximum: 127
          minimum: 0
        block:
          enum:
          - morning
          - afternoon
          - evening
          type: string
          x-spec-enum-id: fa12b11232fd9e12
        active:
          type: boolean
          default: true
        recurrence:
          enum:
          - weekly
          - biweekly
          - once
          type: string
          x-spec-enum-id: 8eab0326f04fd71c
          default: weekly
        anchor_date:
          type: string
          format: date
          nullable: true
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskInputRequest'
        id:
          type: string
          format: uuid
      required:
      - block
      - days
      - member_id
      - tasks
      - title
    RoutineReplaceRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        days:
          type: integer
          maximum: 127
          minimum: 0
        block:
          enum:
          - morning
          - afternoon
          - evening
          type: string
          x-spec-enum-id: fa12b11232fd9e12
        active:
          type: boolean
          default: true
        recurrence:
          enum:
          - weekly
          - biweekly
          - once
          type: string
          x-spec-enum-id: 8eab0326f04fd71c
          default: weekly
        anchor_date:
          type: string
          format: date
          nullable: true
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskInputRequest'
        updated_at:
          type: string
          format: date-time
      required:
      - block
      - days
      - member_id
      - tasks
      - title
      - updated_at
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    SignInRequest:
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
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - email
      - password
    SingleEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        member_id:
          type: string
          format: uuid
          nullable: true
        all_day:
          type: boolean
          default: false
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        start_date:
          type: string
          format: date
          nullable: true
        end_date:
          type: string
          format: date
          nullable: true
          description: Exclusive.
      required:
      - title
    Snapshot:
      type: object
      properties:
        routines:
          type: array
          items:
            $ref: '#/components/schemas/Routine'
        completions:
          type: array
          items:
            $ref: '#/components/schemas/Completion'
        excused_periods:
          type: array
          items:
            $ref: '#/components/schemas/ExcusedPeriod'
        rewards:
          type: array
          items:
            $ref: '#/components/schemas/Reward'
        calendars:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotCalendar'
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventOccurrence'
        photos_version:
          type: integer
        photo_count:
          type: integer
        weather:
          allOf:
          - $ref: '#/components/schemas/Weather'
          nullable: true
        version:
          type: integer
        partial:
          type: boolean
        utc_offsets:
          type: array
          items:
            $ref: '#/components/schemas/UtcOffset'
        household:
          $ref: '#/components/schemas/Household'
        subscription:
          $ref: '#/components/schemas/SnapshotSubscription'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SnapshotMember'
      required:
      - members
      - partial
      - version
    SnapshotCalendar:
      type: object
      properties:
        id:
          type: string
          format: uuid
        color:
          type: string
        member_id:
          type: string
          format: uuid
          nullable: true
      required:
      - color
      - id
      - member_id
    SnapshotMember:
      type: object
      properties:
        name:
          type: string
          maxLength: 30
        color:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
        avatar:
          type: string
          maxLength: 32
        role:
          enum:
          - child
          - parent
          type: string
          x-spec-enum-id: 65a61d5e1deb4a24
        id:
          type: string
          format: uuid
        sort:
          type: integer
          readOnly: true
        star_balance:
          type: integer
          readOnly: true
        current_streak:
          type: integer
          readOnly: true
        best_streak:
          type: integer
          readOnly: true
        recent_days:
          type: array
          items:
            $ref: '#/components/schemas/DaySummary'
        broken_streak:
          allOf:
          - $ref: '#/components/schemas/BrokenStreak'
          nullable: true
      required:
      - avatar
      - best_streak
      - broken_streak
      - color
      - current_streak
      - name
      - recent_days
      - role
      - sort
      - star_balance
    SnapshotSubscription:
      type: object
      properties:
        state:
          enum:
          - none
          - trial
          - active
          - grace
          - expired
          type: string
          x-spec-enum-id: 1c4c294dc35b25fe
        expires_at:
          type: string
          format: date-time
          nullable: true
      required:
      - expires_at
      - state
    StarAdjustmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 200
        delta:
          type: integer
          maximum: 10000
          minimum: -10000
      required:
      - delta
      - member_id
    SubscriptionDetails:
      type: object
      properties:
        state:
          enum:
          - none
          - trial
          - active
          - grace
          - expired
          type: string
          x-spec-enum-id: 1c4c294dc35b25fe
        expires_at:
          type: string
          format: date-time
          nullable: true
        period_ends_at:
          type: string
          format: date-time
          nullable: true
        will_renew:
          type: boolean
        store:
          enum:
          - apple
          - google
          - null
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
          nullable: true
        payer_email:
          type: string
          format: email
          nullable: true
        is_payer:
          type: boolean
        manage_url:
          type: string
          format: uri
          nullable: true
        product_id:
          type: string
        account_token:
          type: string
          format: uuid
          description: Passed to the store with a new purchase.
        terms_url:
          type: string
          format: uri
        privacy_url:
          type: string
          format: uri
      required:
      - account_token
      - expires_at
      - is_payer
      - manage_url
      - payer_email
      - period_ends_at
      - privacy_url
      - product_id
      - state
      - store
      - terms_url
      - will_renew
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        icon:
          type: string
          maxLength: 32
        stars:
          type: integer
          maximum: 5
          minimum: 0
        sort:
          type: integer
          readOnly: true
        starts_on:
          type: string
          format: date
          nullable: true
      required:
      - icon
      - id
      - sort
      - stars
      - title
    TaskInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        icon:
          type: string
          minLength: 1
          maxLength: 32
        stars:
          type: integer
          maximum: 5
          minimum: 0
        starts_on:
          type: string
          format: date
          nullable: true
      required:
      - icon
      - stars
      - title
    TvDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          enum:
          - unpaired
          - paired
          - revoked
          type: string
          x-spec-enum-id: 3afa426f5f816466
        last_seen_at:
          type: string
          format: date-time
        is_online:
          type: boolean
          readOnly: true
      required:
      - id
      - is_online
      - last_seen_at
      - name
      - status
    TvRegistration:
      type: object
      properties:
        pairing_code:
          type: string
        code_expires_at:
          type: string
          format: date-time
        device_token:
          type: string
      required:
      - code_expires_at
      - device_token
      - pairing_code
    UndoRequest:
      type: object
      properties:
        undone_at:
          type: string
          format: date-time
    UtcOffset:
      type: object
      properties:
        starts_at:
          type: string
          format: date-time
        offset_minutes:
          type: integer
      required:
      - offset_minutes
      - starts_at
    Version:
      type: object
      properties:
        version:
          type: integer
      required:
      - version
    Weather:
      type: object
      properties:
        fetched_at:
          type: string
          format: date-time
        current_temp:
          type: number
          format: double
        icon:
          enum:
          - sun
          - moon
          - mostly_sun
          - partly_cloud
          - cloud
          - fog
          - showers
          - rain
          - snow
          - thunderstorm
          type: string
          x-spec-enum-id: 5a1cfd624c6477e8
        description:
          type: string
          maxLength: 80
        today_min:
          type: number
          format: double
          nullable: true
        today_max:
          type: number
          format: double
          nullable: true
        forecast:
          type: array
          items:
            $ref: '#/components/schemas/ForecastDay'
        credit:
          allOf:
          - $ref: '#/components/schemas/WeatherCredit'
          nullable: true
      required:
      - credit
      - current_temp
      - description
      - fetched_at
      - forecast
      - icon
    WeatherCredit:
      type: object
      properties:
        text:
          type: string
        url:
          type: string
          format: uri
          nullable: true
      required:
      - text
      - url
  securitySchemes:
    accountToken:
      type: http
      scheme: bearer
    tvToken:
      type: http
      scheme: bearer
