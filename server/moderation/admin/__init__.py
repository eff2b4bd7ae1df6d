from django.contrib import admin
from django.contrib.admin.models import LogEntry

from moderation.admin.audit_trail import LogEntryAdmin
from moderation.admin.reviews import ReviewAdmin
from reviews.models import Review

admin.site.site_header = admin.site.site_title = "Porchnote moderation"
admin.site.index_title = "Waiting for a decision"
admin.site.site_url = None
admin.site.index_template = "moderation/index.html"
admin.site.enable_nav_sidebar = False

admin.site.register(Review, ReviewAdmin)
admin.site.register(LogEntry, LogEntryAdmin)
