from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsManagerOrReadOnly
from core.scoping import ScopedViewSet
from core.serializers import validate_body, validate_query
from machines import queries, services
from machines.input_serializers import (
    MachineInputSerializer,
    MachineQuerySerializer,
    MachineUpdateSerializer,
    SlotInputSerializer,
    SlotQuerySerializer,
    SlotUpdateSerializer,
)
from machines.models import Machine, Slot
from machines.serializers import (
    MachineCountsSerializer,
    MachineSerializer,
    MachineSummarySerializer,
    SlotSerializer,
)
from machines.slot_codes import get_natural_order


class MachineViewSet(ScopedViewSet[Machine]):
    model = Machine
    serializer_class = MachineSerializer
    permission_classes = [IsManagerOrReadOnly]

    @extend_schema(
        parameters=[MachineQuerySerializer], responses=MachineSummarySerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        filters = validate_query(MachineQuerySerializer, request)
        organization = self.member.organization
        today = organization.get_today()
        machines = queries.filter_machines(self.get_queryset(), today=today, **filters)
        page = self.paginate_queryset(machines) or []
        summaries = queries.summarize_machines(page, organization=organization, today=today)
        return self.get_paginated_response(MachineSummarySerializer(summaries, many=True).data)

    @extend_schema(operation_id="getMachineCounts", responses=MachineCountsSerializer)
    @action(detail=False, url_path="counts")
    def get_counts(self, request: Request) -> Response:
        today = self.member.organization.get_today()
        counts = queries.count_machines(self.get_queryset(), today=today)
        return Response(MachineCountsSerializer(counts).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_response(pk)

    @extend_schema(request=MachineInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_body(MachineInputSerializer, request)
        machine = services.create_machine(organization=self.member.organization, **fields)
        return self.build_response(machine.id, status.HTTP_201_CREATED)

    @extend_schema(request=MachineUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        machine = self.get_object()
        fields = validate_body(MachineUpdateSerializer, request)
        services.update_machine(machine_id=machine.id, **fields)
        return self.build_response(machine.id)

    def build_response(self, machine_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        machines = queries.prefetch_active_slots(self.get_queryset())
        machine = get_object_or_404(machines, id=machine_id)
        return Response(MachineSerializer(machine).data, status_code)


class SlotViewSet(mixins.RetrieveModelMixin, ScopedViewSet[Slot]):
    model = Slot
    serializer_class = SlotSerializer
    permission_classes = [IsManagerOrReadOnly]

    @extend_schema(parameters=[SlotQuerySerializer])
    def list(self, request: Request) -> Response:
        slots = self.get_queryset().filter(**validate_query(SlotQuerySerializer, request))
        page = self.paginate_queryset(slots.order_by("machine_id", *get_natural_order()))
        return self.get_paginated_response(SlotSerializer(page, many=True).data)

    @extend_schema(request=SlotInputSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_body(SlotInputSerializer, request)
        slot = services.create_slot(machine_id=fields.pop("machine").id, fields=fields)
        return Response(SlotSerializer(slot).data, status.HTTP_201_CREATED)

    @extend_schema(request=SlotUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        slot = self.get_object()
        fields = validate_body(SlotUpdateSerializer, request)
        slot = services.update_slot(slot=slot, archived=fields.pop("archived", None), fields=fields)
        return Response(SlotSerializer(slot).data)
