"""The public pages on which a person without the app deletes an account."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache
from rest_framework.exceptions import ValidationError

from account_deletion.forms import DeletionConfirmationForm, DeletionRequestForm
from account_deletion.services import delete_account_by_code, send_deletion_code
from accounts.quotas import get_client_ip
from core.errors import ForbiddenError, QuotaExceededError
from pages.decorators import apply_page_headers

QUOTA_MESSAGE = "That's too many tries for today. Try again tomorrow."


@never_cache
@apply_page_headers
def request_deletion(request: HttpRequest) -> HttpResponse:
    form = DeletionRequestForm(request.POST or None)
    if form.is_valid():
        try:
            send_deletion_code(client_ip=get_client_ip(request), **form.cleaned_data)
        except QuotaExceededError:
            form.add_error("email", QUOTA_MESSAGE)
        else:
            next_form = DeletionConfirmationForm(initial=form.cleaned_data)
            return render(request, "account_deletion/confirm.html", {"form": next_form})
    return render(request, "account_deletion/request.html", {"form": form})


@never_cache
@apply_page_headers
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return redirect("account-deletion")
    form = DeletionConfirmationForm(request.POST)
    if form.is_valid():
        try:
            delete_account_by_code(**form.cleaned_data)
        except ValidationError:
            form.add_error("code", "That code is wrong or has expired.")
        except QuotaExceededError:
            form.add_error("code", QUOTA_MESSAGE)
        except ForbiddenError:
            form.add_error("email", "Ask an administrator to remove your staff access first.")
        else:
            return render(request, "account_deletion/done.html")
    return render(request, "account_deletion/confirm.html", {"form": form})
