"""Splits a typed or pasted address into the parts that are recognizable without the index."""

import re
from dataclasses import dataclass

from geocoding.text.abbreviations import DIRECTIONALS, STREET_TYPES
from geocoding.text.house_numbers import HouseNumber, split_house_number
from geocoding.text.states import STATE_CODES
from geocoding.text.units import split_unit
from geocoding.text.words import GENERIC_WORDS, get_canonical_word, split_canonical_words

SEPARATORS = " ,.-#\"'()"

DELIMITER_PATTERN = re.compile(r"[\n|·•;()]| - (?=[a-z]{3})")
DASH_PATTERN = re.compile(r"[\u2010-\u2015]")
LISTING_ATTRIBUTE_PATTERN = re.compile(
    r"\$[\d,.]+[km]?|\b[\d,.]+ ?(?:bds?|beds|ba|baths|sq\.? ?ft)\b|\b\d+ bed\W+[\d.]+ bath\b"
    r"|\bmls\W*\w+"
)
COUNTRY_PATTERN = re.compile(r"(?:[ ,](?:united states(?: of america)?|u\.?s\.?a)|, ?us)\W*$")
POSTCODE_PATTERN = re.compile(r"(?<![0-9a-z])([0-9]{5})(?:-?[0-9]{4})?(?![0-9a-z])(?! [nsew]\b)")
# No house number starts with a zero, so "054" is the start of a ZIP code.
POSTCODE_ONLY_PATTERN = re.compile(r"([0-9]{5}|0[0-9]{1,3})(?:-[0-9]{1,4})?")
SPACED_NUMBER_PATTERN = re.compile(r"(?:[0-9]{1,3} [0-9]{2}|(?![nsew])[a-z] [0-9]+) (\w+)")
STATE_PATTERN = re.compile(rf"[ ,.-]+({'|'.join(STATE_CODES)}|[a-z]\.[a-z])$")
LATER_NUMBER_PATTERN = re.compile(r"(?<=[ ,:/])[0-9]+[a-z]?\b")


@dataclass(frozen=True)
class ParsedAddress:
    number: HouseNumber | None
    # The lowercase street and city, which only the index can tell apart.
    names: str
    unit: str
    # The state as typed. It can also be the end of a name, as in "Port Washington".
    state_text: str
    region: str
    postcode: str


def parse_address(typed_text: str) -> ParsedAddress:
    text = DELIMITER_PATTERN.sub(",", DASH_PATTERN.sub("-", typed_text.lower()))
    text = COUNTRY_PATTERN.sub("", LISTING_ATTRIBUTE_PATTERN.sub("", " ".join(text.split())))
    unit, text = split_unit(text)
    text = text.strip(SEPARATORS)
    if postcode_match := POSTCODE_ONLY_PATTERN.fullmatch(text):
        return ParsedAddress(None, "", unit, "", "", postcode_match[1])
    number, text = split_house_number(_standardize_leading_number(text))
    if number is None:
        number, text = split_house_number(_remove_introduction(text))
    postcode, text = _split_postcode(text)
    state_text, names = _split_state(text.strip(SEPARATORS), has_postcode=bool(postcode))
    return ParsedAddress(number, names, unit, state_text, STATE_CODES.get(state_text, ""), postcode)


def _standardize_leading_number(text: str) -> str:
    """Rewrite "one market", "52 22 roosevelt" and "c 5 grandview", but not "200 12 mile rd"."""
    if match := SPACED_NUMBER_PATTERN.fullmatch(text):
        next_word = get_canonical_word(match[1])
        if next_word not in GENERIC_WORDS and not "mile".startswith(next_word):
            return text.replace(" ", "-" if text[0].isdigit() else "", 1)
    return re.sub(r"^one ", "1 ", text)


def _remove_introduction(text: str) -> str:
    """Remove "for sale:" from "for sale: 710 ashbury st", but nothing from "beach 57 st"."""
    match = LATER_NUMBER_PATTERN.search(text)
    if not match:
        return text
    words_before = split_canonical_words(text[: match.start()])
    words_after = split_canonical_words(text[match.end() :])
    is_in_street_name = not GENERIC_WORDS.isdisjoint(words_before[-1:]) or any(
        word in STREET_TYPES for word in words_after[:1]
    )
    is_before_street = any(word in STREET_TYPES for word in words_after[1:])
    return text[match.start() :] if is_before_street and not is_in_street_name else text


def _split_postcode(text: str) -> tuple[str, str]:
    """Return the last ZIP code in `text`, and the text before it."""
    for match in reversed(list(POSTCODE_PATTERN.finditer(text))):
        text_before = text[: match.start()]
        words_before = split_canonical_words(text_before)
        # Utah has streets such as "W 12300 South".
        if len(words_before) != 1 or words_before[0] not in GENERIC_WORDS:
            return match[1], text_before
    return "", text


def _split_state(text: str, *, has_postcode: bool) -> tuple[str, str]:
    match = STATE_PATTERN.search(text)
    if not match:
        return "", text
    state_text = match[1].replace(".", "")
    names = text[: match.start()]
    is_delimited = has_postcode or "," in match[0]
    if state_text in STATE_CODES and (is_delimited or not _can_end_street(names, state_text)):
        return state_text, names
    return "", text


def _can_end_street(names: str, state_text: str) -> bool:
    """True for "oak ct", "oak st ne" and "n washington", but not for "oak st hartford ct"."""
    words = split_canonical_words(names)
    if GENERIC_WORDS.issuperset(words):
        return True
    has_city = words[-1] not in STREET_TYPES and any(word in STREET_TYPES for word in words[1:])
    return not has_city and get_canonical_word(state_text) in STREET_TYPES | DIRECTIONALS
