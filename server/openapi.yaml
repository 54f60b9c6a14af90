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
          - conflict
          - email_taken
          - household_exists
          - household_required
          - internal_error
          - invalid_credentials
          - invalid_invitation
          - invalid_pairing_code
          - invalid_sign_in_code
          - limit_exceeded
          - locked_out
          - malformed_body
          - method_not_allowed
          - not_authenticated
          - not_found
          - payload_too_large
          - permission_denied
          - rate_limited
          - service_unavailable
          - subscription_inactive
          - validation_failed
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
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
    PatchedTvNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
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
    Snapshot:
      type: object
      properties:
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
      required:
      - avatar
      - best_streak
      - color
      - current_streak
      - name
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
  securitySchemes:
    accountToken:
      type: http
      scheme: bearer
    tvToken:
      type: http
      scheme: bearer
