openapi: 3.0.3
info:
  title: Fillrun API
  version: 1.0.0
paths:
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
components:
  schemas:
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
        stops:
          type: array
          items:
            $ref: '#/components/schemas/KitStop'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/KitLine'
      required:
      - date
      - driverUid
      - id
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
          maximum: 2147483647
          minimum: 0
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
      required:
      - avgDailyUnits
      - capacity
      - code
      - id
      - isRateMeasured
      - level
      - levelAt
      - machineId
      - par
      - plannedProductId
      - productId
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
