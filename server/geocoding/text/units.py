import re

from geocoding.text.abbreviations import CANONICAL_WORDS, STREET_TYPES

UNIT_DESIGNATORS = "apartment|apt|unit|suite|ste|room|rm|space|spc|trlr|lot"

UNIT_PATTERN = re.compile(
    rf"""
    (?:(?:\#|\b(?:{UNIT_DESIGNATORS}|building|bldg)(?![a-z]))[.:\ -]*)+
    (?P<identifier>
        [a-z]{{0,3}}-?\d[a-z\d]*(?:-\d+|-[a-z]\b|\ [a-z](?=,|$))?
        | [a-z]{{1,2}} | rear | front | upper | lower
    )\b
    | (?:(?<=\w\ (?:st|dr|ln|ct|pl)\ )|(?<=\w\ ave\ ))\d{{1,3}}[a-z](?=,|$)  # "elm st 2b"
    | \b(?:floor|fl)\.?\ ?\d{{1,2}}\b
    | \b\d{{1,3}}(?:st|nd|rd|th)\ (?:floor|fl)\b
    | \b(?:apartment|apt|suite)\.?$             # The identifier is not typed yet.
    """,
    re.VERBOSE,
)
DESIGNATOR_PATTERN = re.compile(rf"\b(?:{UNIT_DESIGNATORS}|number|no)(?![a-z])")
FLOOR_PATTERN = re.compile(r"\b(?:floor|fl) ?(\d+)|\b(\d+)(?:st|nd|rd|th) (?:floor|fl)\b")
# Leading zeros, and the separator in "2-b" or "b 2".
PADDING_PATTERN = re.compile(r"(?<![\w-])0+(?=\d)|(?<=\d)[ -](?=[a-z]\b)|(?<=^[a-z])[ -](?=\d)")


def split_unit(text: str) -> tuple[str, str]:
    """Return the standard spelling of the unit in lowercase `text`, and the rest of `text`."""
    unit_parts = [
        match[0]
        for match in UNIT_PATTERN.finditer(text)
        # "Wood Lot Rd" holds no unit.
        if CANONICAL_WORDS.get(match["identifier"]) not in STREET_TYPES
    ]
    for unit_part in unit_parts:
        text = text.replace(unit_part, ",", 1)
    return standardize_unit(" ".join(unit_parts)), text


def standardize_unit(unit: str) -> str:
    """Return "2B" for "Apt. 2-b", "#02B" and "unit 2 B"."""
    text = DESIGNATOR_PATTERN.sub(" ", unit.lower()).replace("building", "bldg")
    text = " ".join(re.findall(r"\w+(?:[-/]\w+)*", text))
    return PADDING_PATTERN.sub("", FLOOR_PATTERN.sub(r"fl \1\2", text)).upper()
