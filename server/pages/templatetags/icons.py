from django import template
from django.utils.html import format_html

register = template.Library()

CIRCLE_PATH = "M12 2a10 10 0 1 0 0 20a10 10 0 0 0 0-20z"
# SVG path data on a 24-unit grid.
ICON_PATHS = {
    "alert-circle": f"{CIRCLE_PATH}M12 8v4M12 16h.01",
    "check-circle": f"{CIRCLE_PATH}M8 12.5l2.7 2.7L16 9.5",
    "chevron-left": "M15 18l-6-6 6-6",
    "chevron-right": "M9 18l6-6-6-6",
    "close": "M18 6L6 18M6 6l12 12",
    "compass": f"{CIRCLE_PATH}M16 8l-2 6-6 2 2-6z",
    "external-link": "M7 17L17 7M8 7h9v9",
    "home": "M3 9.5L12 2.5l9 7V20a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 22v-9h6v9",
    "key": "M7.5 11a5 5 0 1 0 0 10a5 5 0 0 0 0-10zM11 12.5L20.5 3M16 7.5l3.5 3.5",
    "link": "M9 15l6-6M11 6l2-2a5 5 0 0 1 7 7l-2 2M13 18l-2 2a5 5 0 0 1-7-7l2-2",
    "plus-circle": f"{CIRCLE_PATH}M12 8v8M8 12h8",
    "star": "M12 2.5l2.9 6.1 6.6.9-4.8 4.7 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.7 6.6-.9z",
}


@register.simple_tag(name="icon")
def render_icon(name: str) -> str:
    return format_html(
        '<svg class="icon icon-{}" viewBox="0 0 24 24" aria-hidden="true"><path d="{}"/></svg>',
        name,
        ICON_PATHS[name],
    )
