from collections.abc import Mapping
from decimal import Decimal
from itertools import pairwise
from typing import Any

from django import template

from core.scores import MAX_SCORE, MIN_SCORE, SCORE_CATEGORIES

register = template.Library()


@register.filter
def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


@register.filter
def format_difference(difference: Decimal) -> str:
    return f"{difference:+}".replace("-", "\N{MINUS SIGN}") if difference else "Same"


@register.filter
def list_categories(values: Mapping[str, Any]) -> list[tuple[str, Any]]:
    """Return (label, value) pairs in display order, which a JSON column does not preserve."""
    return [(category.capitalize(), values[category]) for category in SCORE_CATEGORIES]


@register.filter
def list_pairs(items: list[Any]) -> list[tuple[Any, Any]]:
    return list(pairwise(items))


@register.filter
def format_percentage(fraction: Decimal | float) -> str:
    return f"{fraction:.1%}"


@register.filter
def format_bar_width(score: Decimal | float) -> str:
    return format_percentage(score / MAX_SCORE)


@register.filter
def format_chart_y(score: Decimal | str) -> str:
    """Return the distance of `score` from the top of a chart that spans all scores."""
    return format_percentage((MAX_SCORE - Decimal(score)) / (MAX_SCORE - MIN_SCORE))
