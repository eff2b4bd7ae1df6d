from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.http import HttpRequest

from accounts.quotas import DailyQuota, get_client_ip
from core.errors import QuotaExceededError

MAX_LOGINS_PER_IP_PER_DAY = 100
# Above the limit per IP address, so that one client cannot lock a staff member out.
MAX_LOGINS_PER_EMAIL_PER_DAY = 300


class StaffLoginForm(AdminAuthenticationForm):
    """Limits sign-in attempts to Django admin, which the API's throttles do not cover."""

    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        client_ip = get_client_ip(self.request)
        email = self.cleaned_data.get("username", "").lower()
        try:
            DailyQuota(
                name="staff_login_ip", subject=client_ip, limit=MAX_LOGINS_PER_IP_PER_DAY
            ).consume()
            DailyQuota(
                name="staff_login", subject=email, limit=MAX_LOGINS_PER_EMAIL_PER_DAY
            ).consume()
        except QuotaExceededError as error:
            raise forms.ValidationError("Too many attempts today. Try again tomorrow.") from error
        return super().clean()
