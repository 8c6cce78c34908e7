from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import Throttled
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.input_serializers import SignInLinkInputSerializer, VerifyInputSerializer
from accounts.permissions import get_session
from accounts.serializers import SessionSerializer
from accounts.services.sign_in import revoke_session, send_sign_in_link, verify_sign_in_link
from accounts.throttling import AuthThrottle, LinkThrottle
from core.serializers import validate_body


class SignInLinkView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [AuthThrottle, LinkThrottle]

    def check_throttles(self, request: Request) -> None:
        # DRF runs every throttle, so a client's refused requests would use up an address's mails.
        for throttle in self.get_throttles():
            if not throttle.allow_request(request, self):
                raise Throttled(throttle.wait())

    @extend_schema(
        operation_id="sendSignInLink", request=SignInLinkInputSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        send_sign_in_link(**validate_body(SignInLinkInputSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [AuthThrottle]

    @extend_schema(
        operation_id="verifySignInLink", request=VerifyInputSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        session = verify_sign_in_link(**validate_body(VerifyInputSerializer, request))
        return Response(SessionSerializer(session).data)


class LogoutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="revokeSession", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(session=get_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
