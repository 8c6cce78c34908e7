from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsMember, get_member
from core.serializers import validate_query
from sync.serializers import SyncChangesSerializer, SyncQuerySerializer
from sync.services import get_changes


class SyncView(APIView):
    permission_classes = [IsMember]
    # SyncChangesSerializer already returns camelCase keys.
    renderer_classes = [JSONRenderer]

    @extend_schema(
        operation_id="getChanges", parameters=[SyncQuerySerializer], responses=SyncChangesSerializer
    )
    def get(self, request: Request) -> Response:
        since = validate_query(SyncQuerySerializer, request).get("since")
        changes = get_changes(member=get_member(request), since=since)
        return Response(SyncChangesSerializer(changes, context={"request": request}).data)
