"""One-step staff actions for Django admin, each recorded in the admin's audit trail."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import Model
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html_join
from django.utils.http import url_has_allowed_host_and_scheme
from django.views.decorators.http import require_POST

from core.errors import ApiError
from core.read_only_admin import ReadOnlyAdmin


@dataclass(frozen=True, kw_only=True)
class RowAction:
    """`name` is a URL segment. `label` is the button's text and the audit message."""

    name: str
    label: str
    run: Callable[[Any], object]
    is_available: Callable[[Any], bool]


class RowActionAdmin(ReadOnlyAdmin):
    """Changes rows through `row_actions`. List "render_row_actions" as a column or a field."""

    row_actions: Sequence[RowAction] = ()

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # By default a URL can filter on any column, which discloses one such as `password`.
        filter_names = [getattr(item, "parameter_name", item) for item in self.list_filter]
        return lookup.removesuffix("__exact") in filter_names

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.handle_row_action))
        action_urls = [
            path(
                f"<str:object_id>/actions/{action.name}/",
                view,
                {"action": action},
                name=self._get_url_name(action.name),
            )
            for action in self.row_actions
        ]
        return [*action_urls, *super().get_urls()]

    @admin.display(description="Actions")
    def render_row_actions(self, row: Model) -> str:
        # Each button submits the page's own form, which holds the CSRF token.
        return format_html_join(
            " ",
            '<input type="submit" class="button" formaction="{}" value="{}" formnovalidate>',
            (
                (reverse(f"admin:{self._get_url_name(action.name)}", args=[row.pk]), action.label)
                for action in self.row_actions
                if action.is_available(row)
            ),
        )

    def handle_row_action(
        self, request: HttpRequest, object_id: str, action: RowAction
    ) -> HttpResponse:
        if not request.user.has_perm(f"{self.opts.app_label}.change_{self.opts.model_name}"):
            raise PermissionDenied
        row = self.get_object(request, object_id)
        if row is not None and action.is_available(row):
            self._run_row_action(request, row, action)
        else:
            self.message_user(request, f"“{action.label}” no longer applies.", messages.ERROR)
        return redirect(self._get_return_url(request))

    def _run_row_action(self, request: HttpRequest, row: Model, action: RowAction) -> None:
        description = f"{action.label}: {row}"
        try:
            with transaction.atomic():
                # Logged first, because `run` may delete `row`.
                self.log_change(request, row, action.label)
                action.run(row)
        except ApiError as error:
            self.message_user(request, str(error.detail), messages.ERROR)
        else:
            self.message_user(request, f"Done. {description}", messages.SUCCESS)

    def _get_return_url(self, request: HttpRequest) -> str:
        referrer = request.headers.get("Referer", "")
        if url_has_allowed_host_and_scheme(referrer, request.get_host()):
            return referrer
        return reverse(f"admin:{self._get_url_name('changelist')}")

    def _get_url_name(self, suffix: str) -> str:
        return f"{self.opts.app_label}_{self.opts.model_name}_{suffix}"
