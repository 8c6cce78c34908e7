openapi: 3.0.3
info:
  title: Fillrun API
  version: 1.0.0
paths:
  /auth/link:
    post:
      operationId: sendSignInLink
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInLinkInputRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/logout:
    post:
      operationId: revokeSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify:
    post:
      operationId: verifySignInLink
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyInputRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}:
    get:
      operationId: getImport
      description: An import runs in a worker. Poll it until its status is ready,
        applied or failed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}/apply:
    post:
      operationId: applyImport
      description: An import runs in a worker. Poll it until its status is ready,
        applied or failed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplyImportInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/{id}/preview:
    post:
      operationId: previewImport
      description: An import runs in a worker. Poll it until its status is ready,
        applied or failed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/template:
    get:
      operationId: getImportTemplate
      description: An example file to fill in.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - products
          - machines
          type: string
          minLength: 1
        required: true
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/upload:
    post:
      operationId: uploadImport
      description: An import runs in a worker. Poll it until its status is ready,
        applied or failed.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invites:
    get:
      operationId: listInvites
      description: The invites that can still be redeemed.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInviteList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createInvite
      description: The invites that can still be redeemed.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invites/{id}:
    delete:
      operationId: deleteInvite
      description: The invites that can still be redeemed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /invites/redeem:
    post:
      operationId: redeemInvite
      description: The invites that can still be redeemed.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /kits/{id}:
    put:
      operationId: putKit
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KitInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Kit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Kit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /machines:
    get:
      operationId: listMachines
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: hasRoute
        schema:
          type: boolean
      - in: query
        name: needsService
        schema:
          type: boolean
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - machines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMachineSummaryList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createMachine
      description: A viewset over the rows of `model` that the caller may see.
      tags:
      - machines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MachineInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Machine'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /machines/{id}:
    get:
      operationId: getMachine
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - machines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Machine'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMachine
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - machines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMachineUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Machine'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /machines/{id}/prices:
    get:
      operationId: getMachinePrices
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - machines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MachinePrices'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: setMachinePrices
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - machines
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MachinePricesInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /machines/counts:
    get:
      operationId: getMachineCounts
      description: A viewset over the rows of `model` that the caller may see.
      tags:
      - machines
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MachineCounts'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members:
    get:
      operationId: listMembers
      description: The organization's managers and drivers.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: excludeSelf
        schema:
          type: boolean
          default: false
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamMemberList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /members/{id}:
    get:
      operationId: getMember
      description: The organization's managers and drivers.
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
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMember
      description: The organization's managers and drivers.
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
              $ref: '#/components/schemas/PatchedMemberInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications:
    get:
      operationId: listNotifications
      description: The caller's notifications.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: read
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          enum:
          - overdue
          - emptySlot
          - routeSkipped
          - visitCompleted
          type: string
          minLength: 1
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: markNotifications
      description: The caller's notifications.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/push-messages:
    get:
      operationId: listPushMessages
      description: The caller's notifications.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushMessages'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      description: The caller's notifications.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /orgs:
    post:
      operationId: createOrganization
      tags:
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganizationInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /orgs/current:
    patch:
      operationId: updateOrganization
      tags:
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganizationSettingsInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organization'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteOrganization
      parameters:
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 120
        description: The organization's name, as confirmation
        required: true
      tags:
      - orgs
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos:
    get:
      operationId: listPhotos
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitPhotoList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos/{id}:
    get:
      operationId: getPhoto
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products:
    get:
      operationId: listProducts
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: Leading zeros are ignored
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProduct
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}:
    get:
      operationId: getProduct
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProduct
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProductUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /products/{id}/price-overrides:
    get:
      operationId: listPriceOverrides
      description: The active machines that have their own price for the product.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceOverrideList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes:
    get:
      operationId: listRoutes
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - routes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRouteSummaryList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createRoute
      description: A viewset over the rows of `model` that the caller may see.
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes/{id}:
    get:
      operationId: getRoute
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateRoute
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRouteUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteDetail'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sales:
    get:
      operationId: getSales
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day
        required: true
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, included
        required: true
      tags:
      - sales
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesSummary'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sales/export:
    get:
      operationId: exportSales
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day
        required: true
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, included
        required: true
      tags:
      - sales
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sales/machines:
    get:
      operationId: listMachineSales
      description: The pages of a ranking whose rows are records of `model`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day
        required: true
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, included
        required: true
      tags:
      - sales
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMachineSalesList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sales/products:
    get:
      operationId: listProductSales
      description: The pages of a ranking whose rows are records of `model`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day
        required: true
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, included
        required: true
      tags:
      - sales
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductSalesList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /slots:
    get:
      operationId: listSlots
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSlotList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createSlot
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /slots/{id}:
    get:
      operationId: getSlot
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateSlot
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSlotUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync:
    get:
      operationId: getChanges
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
        description: The last cursor
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncChanges'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits:
    get:
      operationId: listVisits
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: query
        name: machineId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      tags:
      - visits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitSummaryList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}:
    get:
      operationId: getVisit
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: putVisit
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}/cash-correction:
    post:
      operationId: correctVisitCash
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashCorrectionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}/corrections:
    post:
      operationId: correctVisitLine
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LineCorrectionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}/photos:
    post:
      operationId: uploadVisitPhoto
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPhoto'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPhoto'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}/price-correction:
    get:
      operationId: previewPriceCorrection
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: price
        schema:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
      - in: query
        name: slotId
        schema:
          type: string
          format: uuid
        description: A line that was sold at the mistyped price
        required: true
      tags:
      - visits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceCorrectionPreview'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: correctPrice
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceCorrectionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /visits/{id}/void:
    post:
      operationId: voidVisit
      description: A viewset over the rows of `model` that the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /warehouses:
    get:
      operationId: listWarehouses
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          default: false
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 100000
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - warehouses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWarehouseSummaryList'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createWarehouse
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WarehouseInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /warehouses/{id}:
    get:
      operationId: getWarehouse
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateWarehouse
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - warehouses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWarehouseUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Warehouse'
          description: ''
        4XX:
          description: The request was refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    ApplyImportInputRequest:
      type: object
      properties:
        skipRefusedRows:
          type: boolean
          default: false
          description: Without it, a file with a refused row is not applied
    CashCorrectionInputRequest:
      type: object
      properties:
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Null if no cash was collected
      required:
      - cashCollected
    ColumnAssignment:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/ImportField'
        columnIndexes:
          type: array
          items:
            type: integer
            maximum: 99
            minimum: 0
          description: The cells of several columns are joined with a space
          maxItems: 5
          minItems: 1
      required:
      - columnIndexes
      - field
    ColumnAssignmentRequest:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/ImportField'
        columnIndexes:
          type: array
          items:
            type: integer
            maximum: 99
            minimum: 0
          description: The cells of several columns are joined with a space
          maxItems: 5
          minItems: 1
      required:
      - columnIndexes
      - field
    Correction:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/CorrectionKind'
          readOnly: true
        correctedByName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        slotId:
          type: string
          format: uuid
          nullable: true
        slotCode:
          type: string
          nullable: true
        originalCounted:
          type: integer
          readOnly: true
          nullable: true
        originalFilled:
          type: integer
          readOnly: true
          nullable: true
        originalRemoved:
          type: integer
          readOnly: true
          nullable: true
        counted:
          type: integer
          readOnly: true
          nullable: true
        filled:
          type: integer
          readOnly: true
          nullable: true
        removed:
          type: integer
          readOnly: true
          nullable: true
        productName:
          type: string
          nullable: true
        originalPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        originalCashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        isPending:
          type: boolean
          description: Sales at the original price are still being repriced
      required:
      - cashCollected
      - correctedByName
      - counted
      - createdAt
      - filled
      - id
      - isPending
      - kind
      - originalCashCollected
      - originalCounted
      - originalFilled
      - originalPrice
      - originalRemoved
      - price
      - productName
      - removed
      - slotCode
      - slotId
    CorrectionKind:
      enum:
      - line
      - void
      - price
      - cash
      type: string
    DailySales:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        unitsSold:
          type: integer
        date:
          type: string
          format: date
      required:
      - date
      - revenue
      - unitsSold
    DecimalSeparator:
      enum:
      - .
      - ','
      type: string
    ImportChange:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/ImportField'
        oldValue:
          type: string
        newValue:
          type: string
      required:
      - field
      - newValue
      - oldValue
    ImportColumn:
      type: object
      properties:
        title:
          type: string
        example:
          type: string
      required:
      - example
      - title
    ImportErrorCode:
      enum:
      - unreadable_file
      - unbalanced_quote
      - no_rows
      - file_too_large
      - too_many_rows
      - too_many_records
      - preview_outdated
      - server_error
      type: string
    ImportField:
      enum:
      - product
      - price
      - cost
      - barcode
      - caseSize
      - machine
      - location
      - accessNotes
      - warehouse
      - serviceInterval
      - coordinates
      - latitude
      - longitude
      - slot
      - capacity
      - par
      - level
      type: string
    ImportInputRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ImportKind'
        file:
          type: string
          format: binary
          description: CSV or XLSX
      required:
      - file
      - kind
    ImportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ImportKind'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ImportStatus'
          readOnly: true
        progressPct:
          type: integer
          readOnly: true
          description: Of the current status
        fileName:
          type: string
          readOnly: true
        sheetName:
          type: string
          readOnly: true
        rowCount:
          type: integer
          readOnly: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/ColumnAssignment'
        decimalSeparator:
          allOf:
          - $ref: '#/components/schemas/DecimalSeparator'
          readOnly: true
          nullable: true
        defaultPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        defaultCapacity:
          type: integer
          readOnly: true
          nullable: true
        defaultWarehouseName:
          type: string
          readOnly: true
        report:
          allOf:
          - $ref: '#/components/schemas/ImportReport'
          nullable: true
        errorCode:
          allOf:
          - $ref: '#/components/schemas/ImportErrorCode'
          readOnly: true
          nullable: true
        errorRowNumber:
          type: integer
          readOnly: true
          nullable: true
      required:
      - assignments
      - columns
      - decimalSeparator
      - defaultCapacity
      - defaultPrice
      - defaultWarehouseName
      - errorCode
      - errorRowNumber
      - fileName
      - id
      - kind
      - progressPct
      - report
      - rowCount
      - sheetName
      - status
    ImportKind:
      enum:
      - products
      - machines
      type: string
    ImportOptionsInputRequest:
      type: object
      description: An option that is left out keeps its value.
      properties:
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/ColumnAssignmentRequest'
          maxItems: 17
        decimalSeparator:
          allOf:
          - $ref: '#/components/schemas/DecimalSeparator'
          nullable: true
          description: Decides only amounts with two readings, such as 1,250
        defaultPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        defaultCapacity:
          type: integer
          maximum: 99
          minimum: 1
          nullable: true
        defaultWarehouseName:
          type: string
          minLength: 1
          maxLength: 120
    ImportReport:
      type: object
      properties:
        rowCounts:
          $ref: '#/components/schemas/ImportRowCounts'
        totals:
          $ref: '#/components/schemas/ImportTotals'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          description: At most 500 of each outcome, and no unchanged row
      required:
      - rowCounts
      - rows
      - totals
    ImportRow:
      type: object
      properties:
        number:
          type: integer
        outcome:
          $ref: '#/components/schemas/RowOutcome'
        name:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
        cause:
          allOf:
          - $ref: '#/components/schemas/RefusalCause'
          nullable: true
      required:
      - cause
      - changes
      - name
      - number
      - outcome
    ImportRowCounts:
      type: object
      properties:
        added:
          type: integer
        changed:
          type: integer
        unchanged:
          type: integer
        refused:
          type: integer
      required:
      - added
      - changed
      - refused
      - unchanged
    ImportStatus:
      enum:
      - reading
      - previewing
      - ready
      - applying
      - applied
      - failed
      type: string
    ImportTotals:
      type: object
      properties:
        addedProductCount:
          type: integer
        addedWarehouseCount:
          type: integer
        addedMachineCount:
          type: integer
        addedSlotCount:
          type: integer
        keptProductCount:
          type: integer
          description: Visited slots that keep their product although their row names
            another
      required:
      - addedMachineCount
      - addedProductCount
      - addedSlotCount
      - addedWarehouseCount
      - keptProductCount
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        orgId:
          type: string
          format: uuid
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        usedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - code
      - expiresAt
      - id
      - orgId
      - role
      - usedBy
    InviteInputRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
      required:
      - role
    Kit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        routeId:
          type: string
          format: uuid
        driverUid:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/KitStatus'
          readOnly: true
        revision:
          type: integer
          readOnly: true
        addedMachineIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        excludedMachineIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/KitStop'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/KitLine'
      required:
      - addedMachineIds
      - date
      - driverUid
      - excludedMachineIds
      - id
      - lines
      - revision
      - routeId
      - status
      - stops
    KitInputRequest:
      type: object
      properties:
        routeId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/KitStatus'
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
          default: 0
          description: A draft with a lower revision than the stored draft is ignored
        addedMachineIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        excludedMachineIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        stops:
          type: array
          items:
            $ref: '#/components/schemas/KitStopRequest'
          maxItems: 1000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/KitLineInputRequest'
          maxItems: 5000
      required:
      - date
      - lines
      - routeId
      - status
      - stops
    KitLine:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          readOnly: true
        neededQty:
          type: integer
          readOnly: true
        picked:
          type: boolean
          readOnly: true
      required:
      - neededQty
      - picked
      - productId
      - qty
    KitLineInputRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 999999
          minimum: 0
        neededQty:
          type: integer
          maximum: 999999
          minimum: 0
          description: Defaults to qty
        picked:
          type: boolean
      required:
      - picked
      - productId
      - qty
    KitStatus:
      enum:
      - draft
      - locked
      - done
      type: string
    KitStop:
      type: object
      properties:
        machineId:
          type: string
          format: uuid
        outcome:
          $ref: '#/components/schemas/StopOutcome'
      required:
      - machineId
      - outcome
    KitStopRequest:
      type: object
      properties:
        machineId:
          type: string
          format: uuid
        outcome:
          $ref: '#/components/schemas/StopOutcome'
      required:
      - machineId
      - outcome
    LineCorrectionInputRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        counted:
          type: integer
          maximum: 99
          minimum: 0
        filled:
          type: integer
          maximum: 99
          minimum: 0
          description: Defaults to what keeps the fill-to level
        removed:
          type: integer
          maximum: 99
          minimum: 0
          description: Defaults to counted if a swap removed all of the old stock
      required:
      - slotId
    Machine:
      type: object
      description: A machine loaded with machines.queries.prefetch_active_slots.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        locationText:
          type: string
          readOnly: true
        accessNotes:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        warehouseId:
          type: string
          format: uuid
        serviceIntervalDays:
          type: integer
          readOnly: true
        lastVisitAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        archived:
          type: boolean
          readOnly: true
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
      required:
      - accessNotes
      - archived
      - id
      - lastVisitAt
      - lat
      - lng
      - locationText
      - name
      - orgId
      - serviceIntervalDays
      - slots
      - warehouseId
    MachineCounts:
      type: object
      properties:
        machineCount:
          type: integer
        needsServiceCount:
          type: integer
      required:
      - machineCount
      - needsServiceCount
    MachineInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A repeat with the same id updates the record that it created
        name:
          type: string
          minLength: 1
          maxLength: 120
        locationText:
          type: string
          maxLength: 300
        accessNotes:
          type: string
          maxLength: 1000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        warehouseId:
          type: string
          format: uuid
        serviceIntervalDays:
          type: integer
          maximum: 60
          minimum: 1
        archived:
          type: boolean
        slots:
          type: array
          items:
            $ref: '#/components/schemas/MachineSlotInputRequest'
          description: All active slots. Stored slots that are missing from it are
            archived.
      required:
      - name
      - serviceIntervalDays
      - warehouseId
    MachinePrice:
      type: object
      description: A product loaded with catalog.prices.list_machine_prices.
      properties:
        productId:
          type: string
          format: uuid
        productName:
          type: string
        productPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Null where productPrice applies
      required:
      - price
      - productId
      - productName
      - productPrice
    MachinePriceInputRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Null returns to the product's price
      required:
      - price
      - productId
    MachinePrices:
      type: object
      properties:
        prices:
          type: array
          items:
            $ref: '#/components/schemas/MachinePrice'
      required:
      - prices
    MachinePricesInputRequest:
      type: object
      properties:
        prices:
          type: array
          items:
            $ref: '#/components/schemas/MachinePriceInputRequest'
          description: A product that is not listed keeps its price
          maxItems: 1000
      required:
      - prices
    MachineSales:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        unitsSold:
          type: integer
        machineId:
          type: string
          format: uuid
        name:
          type: string
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
      required:
      - cashCollected
      - machineId
      - name
      - revenue
      - unitsSold
    MachineSlotInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 8
        productId:
          type: string
          format: uuid
          nullable: true
          description: On a slot with visits, another product plans a swap and the
            current one cancels it. Omit it to keep the product and the planned swap.
        capacity:
          type: integer
          maximum: 99
          minimum: 1
        par:
          type: integer
          maximum: 99
          minimum: 0
        level:
          type: integer
          maximum: 99
          minimum: 0
          description: Applies only to a new slot
        levelAt:
          type: string
          format: date-time
          description: Applies only to a new slot
        id:
          type: string
          format: uuid
          description: Without it, the code selects a stored slot or creates a new
            one
      required:
      - capacity
      - code
    MachineSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        locationText:
          type: string
        warehouseId:
          type: string
          format: uuid
        serviceIntervalDays:
          type: integer
        lastVisitAt:
          type: string
          format: date-time
          nullable: true
        archived:
          type: boolean
        slotCount:
          type: integer
        fillPct:
          type: integer
          nullable: true
          description: Null if no slot has a product
        unitsToFill:
          type: integer
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/ServiceReason'
      required:
      - archived
      - fillPct
      - id
      - lastVisitAt
      - locationText
      - name
      - reasons
      - serviceIntervalDays
      - slotCount
      - unitsToFill
      - warehouseId
    Member:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        notifyPrefs:
          $ref: '#/components/schemas/NotifyPrefs'
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - displayName
      - email
      - notifyPrefs
      - orgId
      - role
      - uid
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        recipientUid:
          type: string
          format: uuid
        type:
          allOf:
          - $ref: '#/components/schemas/NotificationType'
          readOnly: true
        machineId:
          type: string
          format: uuid
        machineName:
          type: string
        visitId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
          readOnly: true
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          readOnly: true
          description: A service visit's current revenue
        read:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - machineId
      - machineName
      - orgId
      - read
      - recipientUid
      - revenue
      - text
      - type
      - visitId
    NotificationType:
      enum:
      - overdue
      - emptySlot
      - routeSkipped
      - visitCompleted
      type: string
    NotifyPrefs:
      type: object
      properties:
        overdue:
          type: boolean
          default: true
        emptySlot:
          type: boolean
          default: true
        routeSkipped:
          type: boolean
          default: true
        visitCompleted:
          type: boolean
          default: true
    NotifyPrefsRequest:
      type: object
      properties:
        overdue:
          type: boolean
          default: true
        emptySlot:
          type: boolean
          default: true
        routeSkipped:
          type: boolean
          default: true
        visitCompleted:
          type: boolean
          default: true
    Organization:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        currency:
          type: string
          readOnly: true
        timeZone:
          type: string
          readOnly: true
        restockThresholdPct:
          type: integer
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - currency
      - id
      - name
      - restockThresholdPct
      - timeZone
    OrganizationInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        restockThresholdPct:
          type: integer
          maximum: 100
          minimum: 0
        currency:
          type: string
          minLength: 1
          description: An ISO 4217 code
          pattern: ^[A-Za-z]{3}$
        displayName:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - currency
      - displayName
      - name
      - timeZone
    PaginatedInviteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type: string
          nullable: true
    PaginatedMachineSalesList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MachineSales'
        next:
          type: string
          nullable: true
    PaginatedMachineSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MachineSummary'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPriceOverrideList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceOverride'
        next:
          type: string
          nullable: true
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type: string
          nullable: true
    PaginatedProductSalesList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProductSales'
        next:
          type: string
          nullable: true
    PaginatedRouteSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RouteSummary'
        next:
          type: string
          nullable: true
    PaginatedSlotList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        next:
          type: string
          nullable: true
    PaginatedTeamMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        next:
          type: string
          nullable: true
    PaginatedVisitPhotoList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisitPhoto'
        next:
          type: string
          nullable: true
    PaginatedVisitSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisitSummary'
        next:
          type: string
          nullable: true
    PaginatedWarehouseSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WarehouseSummary'
        next:
          type: string
          nullable: true
    PatchedMachineUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        locationText:
          type: string
          maxLength: 300
        accessNotes:
          type: string
          maxLength: 1000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        warehouseId:
          type: string
          format: uuid
        serviceIntervalDays:
          type: integer
          maximum: 60
          minimum: 1
        archived:
          type: boolean
        slots:
          type: array
          items:
            $ref: '#/components/schemas/MachineSlotInputRequest'
          description: All active slots. Stored slots that are missing from it are
            archived.
    PatchedMemberInputRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        active:
          type: boolean
    PatchedNotificationInputRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit to mark every notification
          maxItems: 500
        type:
          allOf:
          - $ref: '#/components/schemas/NotificationType'
          description: Mark only this type
        read:
          type: boolean
    PatchedOrganizationSettingsInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        restockThresholdPct:
          type: integer
          maximum: 100
          minimum: 0
    PatchedProductUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        barcode:
          type: string
          nullable: true
          maxLength: 64
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        caseSize:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        archived:
          type: boolean
    PatchedProfileInputRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        notifyPrefs:
          $ref: '#/components/schemas/NotifyPrefsRequest'
        pushToken:
          type: string
          nullable: true
          minLength: 1
          description: Stored for the calling device only
          maxLength: 64
    PatchedRouteUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        driverUid:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 1 is Monday
          maxItems: 7
        machineIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        archived:
          type: boolean
    PatchedSlotUpdateRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 8
        productId:
          type: string
          format: uuid
          nullable: true
          description: On a slot with visits, another product plans a swap and the
            current one cancels it. Omit it to keep the product and the planned swap.
        capacity:
          type: integer
          maximum: 99
          minimum: 1
        par:
          type: integer
          maximum: 99
          minimum: 0
        archived:
          type: boolean
    PatchedWarehouseUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        archived:
          type: boolean
    PhotoInputRequest:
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
      - id
    PriceCorrectionInputRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
          description: A line that was sold at the mistyped price
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
      required:
      - price
      - slotId
    PriceCorrectionPreview:
      type: object
      properties:
        productName:
          type: string
        originalPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        isMachinePrice:
          type: boolean
          description: The price is this machine's own
        isCurrentPrice:
          type: boolean
          description: Future sales get the corrected price
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        machineCount:
          type: integer
        visitCount:
          type: integer
        unitsSold:
          type: integer
        originalRevenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        correctedRevenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
      required:
      - correctedRevenue
      - firstDate
      - isCurrentPrice
      - isMachinePrice
      - lastDate
      - machineCount
      - originalPrice
      - originalRevenue
      - productName
      - unitsSold
      - visitCount
    PriceOverride:
      type: object
      properties:
        machineId:
          type: string
          format: uuid
        machineName:
          type: string
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
      required:
      - machineId
      - machineName
      - price
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        barcode:
          type: string
          readOnly: true
          nullable: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Absent for drivers
        caseSize:
          type: integer
          readOnly: true
          nullable: true
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - barcode
      - caseSize
      - id
      - name
      - orgId
      - price
    ProductInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        barcode:
          type: string
          nullable: true
          maxLength: 64
        price:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        caseSize:
          type: integer
          maximum: 999
          minimum: 1
          nullable: true
        archived:
          type: boolean
        id:
          type: string
          format: uuid
          description: A repeat with the same id updates the record that it created
      required:
      - name
      - price
    ProductSales:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        unitsSold:
          type: integer
        productId:
          type: string
          format: uuid
        name:
          type: string
        wasteUnits:
          type: integer
      required:
      - name
      - productId
      - revenue
      - unitsSold
      - wasteUnits
    PushMessage:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        body:
          type: string
        machineId:
          type: string
          format: uuid
          nullable: true
        visitId:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - id
      - machineId
      - title
      - visitId
    PushMessages:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/PushMessage'
      required:
      - messages
    RedeemInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        displayName:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - code
      - displayName
    RefusalCause:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/RowErrorCode'
        field:
          allOf:
          - $ref: '#/components/schemas/ImportField'
          nullable: true
        value:
          type: string
          description: The text of the field's cell
      required:
      - code
      - field
      - value
    RemovalReason:
      enum:
      - expired
      - damaged
      type: string
    Role:
      enum:
      - manager
      - driver
      type: string
    Route:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        driverUid:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 32767
            minimum: 0
          readOnly: true
        machineIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - driverUid
      - id
      - machineIds
      - name
      - orgId
      - weekdays
    RouteDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        driverUid:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 32767
            minimum: 0
          readOnly: true
        machineIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        driverName:
          type: string
          nullable: true
        machines:
          type: array
          items:
            $ref: '#/components/schemas/RouteMachine'
        isInProgress:
          type: boolean
          description: Its driver has a locked kit
      required:
      - archived
      - driverName
      - driverUid
      - id
      - isInProgress
      - machineIds
      - machines
      - name
      - orgId
      - weekdays
    RouteInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        driverUid:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: 1 is Monday
          maxItems: 7
        machineIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        archived:
          type: boolean
        id:
          type: string
          format: uuid
          description: A repeat with the same id updates the record that it created
      required:
      - name
      - weekdays
    RouteMachine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        locationText:
          type: string
        archived:
          type: boolean
      required:
      - archived
      - id
      - locationText
      - name
    RouteProgress:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/KitStatus'
        date:
          type: string
          format: date
        completedStopCount:
          type: integer
        skippedStopCount:
          type: integer
        pendingStopCount:
          type: integer
      required:
      - completedStopCount
      - date
      - pendingStopCount
      - skippedStopCount
      - status
    RouteSummary:
      type: object
      description: A route with the progress of its kit that is on the road or was
        finished today.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        driverUid:
          type: string
          format: uuid
          nullable: true
        weekdays:
          type: array
          items:
            type: integer
            maximum: 32767
            minimum: 0
          readOnly: true
        machineIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        driverName:
          type: string
          nullable: true
        machineCount:
          type: integer
          description: Excludes archived machines
        progress:
          allOf:
          - $ref: '#/components/schemas/RouteProgress'
          nullable: true
          readOnly: true
      required:
      - archived
      - driverName
      - driverUid
      - id
      - machineCount
      - machineIds
      - name
      - orgId
      - progress
      - weekdays
    RowErrorCode:
      enum:
      - missing_value
      - too_long
      - invalid_number
      - ambiguous_number
      - out_of_range
      - exceeds_capacity
      - invalid_barcode
      - scientific_notation
      - formula_error
      - extra_cells
      - totals_row
      - conflicting_rows
      - duplicate_barcode
      - ambiguous_name
      - archived_record
      - unknown_product
      - duplicate_slot
      - too_many_slots
      type: string
    RowOutcome:
      enum:
      - added
      - changed
      - unchanged
      - refused
      type: string
    SalesSummary:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        unitsSold:
          type: integer
        previousPeriod:
          allOf:
          - $ref: '#/components/schemas/SalesTotals'
          description: As many days, ending the day before from
        hasVisits:
          type: boolean
          description: Whether the organization has completed a visit, regardless
            of the filters
        isRepricing:
          type: boolean
          description: A price correction has not reached all sales yet, regardless
            of the filters
        grossProfit:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Null if no sale has a cost
        grossMarginPct:
          type: integer
          nullable: true
        uncostedRevenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          description: The revenue that grossProfit leaves out
        wasteUnits:
          type: integer
          description: Units removed as expired or damaged
        wasteCost:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
          description: Null if no visit recorded cash, and with productId
        dailyTotals:
          type: array
          items:
            $ref: '#/components/schemas/DailySales'
        products:
          type: array
          items:
            $ref: '#/components/schemas/ProductSales'
        machines:
          type: array
          items:
            $ref: '#/components/schemas/MachineSales'
      required:
      - cashCollected
      - dailyTotals
      - grossMarginPct
      - grossProfit
      - hasVisits
      - isRepricing
      - machines
      - previousPeriod
      - products
      - revenue
      - uncostedRevenue
      - unitsSold
      - wasteCost
      - wasteUnits
    SalesTotals:
      type: object
      properties:
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        unitsSold:
          type: integer
      required:
      - revenue
      - unitsSold
    ServiceReason:
      enum:
      - emptySlot
      - lowStock
      - overdue
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        member:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
      required:
      - member
      - token
    SignInLinkInputRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        machineId:
          type: string
          format: uuid
        code:
          type: string
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
        plannedProductId:
          type: string
          format: uuid
          nullable: true
        capacity:
          type: integer
          readOnly: true
        par:
          type: integer
          readOnly: true
        level:
          type: integer
          readOnly: true
        levelAt:
          type: string
          format: date-time
          readOnly: true
        avgDailyUnits:
          type: number
          format: double
          readOnly: true
        isRateMeasured:
          type: boolean
          readOnly: true
        hasVisits:
          type: boolean
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - avgDailyUnits
      - capacity
      - code
      - hasVisits
      - id
      - isRateMeasured
      - level
      - levelAt
      - machineId
      - par
      - plannedProductId
      - productId
    SlotInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 8
        productId:
          type: string
          format: uuid
          nullable: true
          description: On a slot with visits, another product plans a swap and the
            current one cancels it. Omit it to keep the product and the planned swap.
        capacity:
          type: integer
          maximum: 99
          minimum: 1
        par:
          type: integer
          maximum: 99
          minimum: 0
        level:
          type: integer
          maximum: 99
          minimum: 0
          description: Applies only to a new slot
        levelAt:
          type: string
          format: date-time
          description: Applies only to a new slot
        machineId:
          type: string
          format: uuid
      required:
      - capacity
      - code
      - machineId
    StopOutcome:
      enum:
      - pending
      - completed
      - skipped
      type: string
    SyncChanges:
      type: object
      properties:
        cursor:
          type: integer
        isFullSync:
          type: boolean
        organization:
          $ref: '#/components/schemas/Organization'
        member:
          $ref: '#/components/schemas/Member'
        products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        warehouses:
          type: array
          items:
            $ref: '#/components/schemas/Warehouse'
        routes:
          type: array
          items:
            $ref: '#/components/schemas/Route'
        machines:
          type: array
          items:
            $ref: '#/components/schemas/Machine'
        kits:
          type: array
          items:
            $ref: '#/components/schemas/Kit'
      required:
      - cursor
      - isFullSync
      - kits
      - machines
      - member
      - organization
      - products
      - routes
      - warehouses
    TeamMember:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        notifyPrefs:
          $ref: '#/components/schemas/NotifyPrefs'
        active:
          type: boolean
          readOnly: true
        routeCount:
          type: integer
        hasUnfinishedRoute:
          type: boolean
      required:
      - active
      - displayName
      - email
      - hasUnfinishedRoute
      - notifyPrefs
      - orgId
      - role
      - routeCount
      - uid
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
        unreadCountByType:
          type: object
          additionalProperties:
            type: integer
          description: Omits a type whose count is 0
      required:
      - unreadCount
      - unreadCountByType
    VerifyInputRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 64
        leaveIfDeactivated:
          type: boolean
          default: false
          description: Delete a deactivated membership instead of answering 403
      required:
      - token
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        machineId:
          type: string
          format: uuid
        machineName:
          type: string
        driverUid:
          type: string
          format: uuid
          nullable: true
        driverName:
          type: string
          nullable: true
          description: Null for a deleted account
        kind:
          allOf:
          - $ref: '#/components/schemas/VisitKind'
          readOnly: true
        skipReason:
          type: string
          readOnly: true
          nullable: true
        note:
          type: string
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
        localDate:
          type: string
          format: date
          readOnly: true
        isVoided:
          type: boolean
          readOnly: true
        unitsSold:
          type: integer
          readOnly: true
        unitsFilled:
          type: integer
        wasteUnits:
          type: integer
          readOnly: true
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/VisitPhoto'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/VisitLine'
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
      required:
      - cashCollected
      - completedAt
      - corrections
      - driverName
      - driverUid
      - id
      - isVoided
      - kind
      - lines
      - localDate
      - machineId
      - machineName
      - note
      - orgId
      - photos
      - revenue
      - skipReason
      - startedAt
      - unitsFilled
      - unitsSold
      - wasteUnits
    VisitInputRequest:
      type: object
      properties:
        machineId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/VisitKind'
        startedAt:
          type: string
          format: date-time
        completedAt:
          type: string
          format: date-time
        skipReason:
          type: string
          nullable: true
          maxLength: 200
        note:
          type: string
          default: ''
          maxLength: 2000
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/VisitLineInputRequest'
          maxItems: 200
      required:
      - completedAt
      - kind
      - lines
      - machineId
      - startedAt
    VisitKind:
      enum:
      - service
      - leveling
      - skipped
      type: string
    VisitLine:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        slotCode:
          type: string
        productId:
          type: string
          format: uuid
        productName:
          type: string
        isSwap:
          type: boolean
          readOnly: true
        swappedFromProductId:
          type: string
          format: uuid
          nullable: true
        swappedFromProductName:
          type: string
          nullable: true
        capacity:
          type: integer
          readOnly: true
        expected:
          type: integer
          readOnly: true
        counted:
          type: integer
          readOnly: true
        filled:
          type: integer
          readOnly: true
        removed:
          type: integer
          readOnly: true
        removalReason:
          allOf:
          - $ref: '#/components/schemas/RemovalReason'
          readOnly: true
          nullable: true
        newLevel:
          type: integer
        countAboveExpected:
          type: boolean
          readOnly: true
        unitsSold:
          type: integer
          readOnly: true
        unitPrice:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          description: On a swap, the old product's price
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
      required:
      - capacity
      - countAboveExpected
      - counted
      - expected
      - filled
      - isSwap
      - newLevel
      - productId
      - productName
      - removalReason
      - removed
      - revenue
      - slotCode
      - slotId
      - swappedFromProductId
      - swappedFromProductName
      - unitPrice
      - unitsSold
    VisitLineInputRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
          description: On a swap, the new product
        expected:
          type: integer
          maximum: 99
          minimum: 0
        counted:
          type: integer
          maximum: 99
          minimum: 0
        filled:
          type: integer
          maximum: 99
          minimum: 0
        removed:
          type: integer
          maximum: 99
          minimum: 0
        removalReason:
          allOf:
          - $ref: '#/components/schemas/RemovalReason'
          nullable: true
        swappedFromProductId:
          type: string
          format: uuid
          nullable: true
        isSwap:
          type: boolean
          default: false
          description: Implied by swappedFromProductId; set it when loading a slot
            that has no product
      required:
      - counted
      - expected
      - filled
      - productId
      - removed
      - slotId
    VisitPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        visitId:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
          description: A path that needs the bearer token
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - url
      - visitId
    VisitSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        machineId:
          type: string
          format: uuid
        machineName:
          type: string
        driverUid:
          type: string
          format: uuid
          nullable: true
        driverName:
          type: string
          nullable: true
          description: Null for a deleted account
        kind:
          allOf:
          - $ref: '#/components/schemas/VisitKind'
          readOnly: true
        skipReason:
          type: string
          readOnly: true
          nullable: true
        note:
          type: string
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
        localDate:
          type: string
          format: date
          readOnly: true
        isVoided:
          type: boolean
          readOnly: true
        unitsSold:
          type: integer
          readOnly: true
        unitsFilled:
          type: integer
        wasteUnits:
          type: integer
          readOnly: true
        revenue:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
        cashCollected:
          type: string
          format: decimal
          pattern: ^-?\d+(\.\d{1,3})?$
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/VisitPhoto'
      required:
      - cashCollected
      - completedAt
      - driverName
      - driverUid
      - id
      - isVoided
      - kind
      - localDate
      - machineId
      - machineName
      - note
      - orgId
      - photos
      - revenue
      - skipReason
      - startedAt
      - unitsFilled
      - unitsSold
      - wasteUnits
    Warehouse:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        archived:
          type: boolean
          readOnly: true
      required:
      - archived
      - id
      - name
      - orgId
    WarehouseInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        archived:
          type: boolean
        id:
          type: string
          format: uuid
          description: A repeat with the same id updates the record that it created
      required:
      - name
    WarehouseSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        machineCount:
          type: integer
      required:
      - archived
      - id
      - machineCount
      - name
      - orgId
    ErrorDetail:
      type: object
      required:
      - code
      - detail
      - attr
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: Such as slots.3.code
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
