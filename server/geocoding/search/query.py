"""The words of a search, and the indexed words that each can stand for."""

import re
from functools import cached_property

from rapidfuzz import process
from rapidfuzz.distance import OSA

from geocoding.spatial import Point
from geocoding.text.abbreviations import CANONICAL_WORDS
from geocoding.text.parsing import parse_address
from geocoding.text.words import (
    GENERIC_WORDS,
    count_leading_generic_words,
    get_canonical_word,
    split_words,
)
from geocoding.vocabulary import MIN_LENGTH_FOR_TWO_TYPOS

MAX_NAME_WORD_COUNT = 16
MIN_LENGTH_FOR_ONE_TYPO = 3
MIN_LENGTH_FOR_PARTIAL_TYPO = 5
SYNONYMS = {"highway": "route", "route": "highway"}
CORRECTABLE_SPELLINGS = [
    word for word in {*CANONICAL_WORDS, *GENERIC_WORDS} if len(word) >= MIN_LENGTH_FOR_ONE_TYPO
]


class Token:
    """One typed word. The last one `is_partial`: the user may still be typing it."""

    def __init__(self, text: str, *, is_partial: bool = False) -> None:
        self.text = text
        self.is_partial = is_partial
        self.word = get_canonical_word(text)
        self.forms = {text, self.word, SYNONYMS.get(self.word, text)}

    @cached_property
    def completions(self) -> set[str]:
        """The canonical words with a spelling that starts with `text`, as "3" for "thi"."""
        if not self.is_partial or len(self.text) == 1:
            return set()
        return {
            word for spelling, word in CANONICAL_WORDS.items() if spelling.startswith(self.text)
        }

    @cached_property
    def corrections(self) -> set[str]:
        """The canonical words with a spelling one edit from `text`, as "3" for "thrid"."""
        matches = process.extract(
            self.text, CORRECTABLE_SPELLINGS, scorer=OSA.distance, score_cutoff=1, limit=None
        )
        return {get_canonical_word(spelling) for spelling, _, _ in matches}

    def is_start_of(self, word: str) -> bool:
        return self.is_partial and (word.startswith(self.text) or word in self.completions)

    def is_typo_of(self, word: str) -> bool:
        if self.word.isdigit():
            return False
        if word in self.corrections:
            return True
        if word.isdigit():
            # Only the ending of an ordinal can be mistyped: other digits are another street.
            return re.sub(r"[a-z]{2,3}$", "", self.text) == word
        if len(word) < MIN_LENGTH_FOR_ONE_TYPO:
            return False
        if self.is_partial and len(self.text) >= MIN_LENGTH_FOR_PARTIAL_TYPO:
            word_starts = (word[: len(self.text)], word[: len(self.text) + 1])
            if any(OSA.distance(self.text, word_start) == 1 for word_start in word_starts):
                return True
        max_edit_count = 2 if len(self.text) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
        return OSA.distance(self.text, word) <= max_edit_count


class SearchQuery:
    def __init__(self, text: str, center: Point | None) -> None:
        self.center = center
        self.parsed = parse_address(text)
        name_texts = split_words(self.parsed.names)[:MAX_NAME_WORD_COUNT]
        texts = [*name_texts, *self.parsed.state_text.split(), *self.parsed.postcode.split()]
        self.tokens = [
            Token(text, is_partial=index == len(texts) - 1) for index, text in enumerate(texts)
        ]
        self.name_tokens = self.tokens[: len(name_texts)]
        # The index of the token with which a street's key starts.
        self.key_index = count_leading_generic_words([token.word for token in self.name_tokens])
