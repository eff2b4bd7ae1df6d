from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from account_deletion.services import delete_account
from accounts.authentication import get_request_user
from accounts.views.account import AccountView


# Deletion reaches into every other app, so the accounts app cannot import it.
class DeletableAccountView(AccountView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_user(request))
        return Response(status=204)
