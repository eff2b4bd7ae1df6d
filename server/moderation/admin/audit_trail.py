from typing import Any

from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.http import HttpRequest, HttpResponse
from django.utils.html import format_html

from core.read_only_admin import ReadOnlyAdmin


class LogEntryAdmin(ReadOnlyAdmin):
    list_display = ("action_time", "user", "format_action", "render_target")
    list_display_links = None
    list_filter = ("action_time", ("user", admin.RelatedOnlyFieldListFilter))
    list_select_related = ("user", "content_type")
    search_fields = ("object_repr", "change_message")

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return super().changelist_view(request, {"title": "Audit trail"})

    @admin.display(description="Action")
    def format_action(self, entry: LogEntry) -> str:
        return entry.get_change_message()

    @admin.display(description="Target")
    def render_target(self, entry: LogEntry) -> str:
        return format_html('<a href="{}">{}</a>', entry.get_admin_url(), entry.object_repr)
