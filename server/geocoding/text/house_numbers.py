import re
from typing import NamedTuple

FRACTIONS = str.maketrans({"½": " 1/2", "¼": " 1/4", "¾": " 3/4"})

HOUSE_NUMBER_PATTERN = re.compile(
    r"""
    (?P<prefix>[nsew]\d{1,3}\ ?[nsew]|[a-z])?   # Wisconsin: N165 W2123
    0*(?P<digits>\d{1,6})
    (?:-(?P<second_part>\d{1,5}))?              # Queens: 52-22. A range: 1090-1092
    (?:-?(?P<letter>[a-z])(?!-[a-z]))?
    (?:[\ -]+(?P<fraction>\d/\d))?
    (?![\w/])
    """,
    re.VERBOSE | re.ASCII,
)


class HouseNumber(NamedTuple):
    """83, 83A and 83 1/2 share a `key`, and differ in `suffix`. `text` is the standard spelling."""

    text: str
    key: str
    suffix: str


def split_house_number(text: str) -> tuple[HouseNumber | None, str]:
    """Return the house number that starts lowercase `text`, and the rest of `text`."""
    text = text.translate(FRACTIONS)
    match = HOUSE_NUMBER_PATTERN.match(text)
    if not match:
        return None, text
    prefix, digits, second_part, letter, fraction = match.groups(default="")
    first_part = prefix.replace(" ", "") + digits
    is_range = len(second_part) == len(digits) > 2
    hyphenated = f"{first_part}-{second_part}" if second_part else first_part
    number = HouseNumber(
        text=f"{hyphenated}{letter} {fraction}".strip().upper(),
        key=first_part if is_range else first_part + second_part,
        suffix=letter + fraction,
    )
    return number, text[match.end() :]
