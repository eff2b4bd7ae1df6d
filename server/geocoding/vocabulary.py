"""Stores the words of the index, and finds those that a mistyped word can stand for."""

from uuid import UUID

from django.contrib.postgres.search import TrigramDistance
from rapidfuzz.distance import OSA

from geocoding.models import VocabularyWord

MIN_LENGTH_FOR_TWO_TYPOS = 8
MAX_WORD_LENGTH = 30
MAX_SIMILAR_WORD_COUNT = 5


def add_vocabulary(*, words: set[str], property_id: UUID | None = None) -> None:
    stored_entries = VocabularyWord.objects.filter(word__in=words, property_id=property_id)
    new_words = words.difference(stored_entries.values_list("word", flat=True))
    # Sorted rows take their locks in one order, so concurrent calls cannot deadlock.
    entries = [
        VocabularyWord(
            word=word, deletion_variants=_list_deletion_variants(word), property_id=property_id
        )
        for word in sorted(filter(_is_correctable, new_words))
    ]
    VocabularyWord.objects.bulk_create(entries, ignore_conflicts=True)


def find_corrections(typed_word: str) -> list[str]:
    """Return the words one edit from `typed_word`, or else those with similar trigrams."""
    if not _is_correctable(typed_word):
        return []
    words = VocabularyWord.objects.values_list("word", flat=True)
    # Trigrams alone miss most typos in short words: "mian" and "main" share one of five.
    candidates = words.filter(deletion_variants__overlap=_list_deletion_variants(typed_word))
    corrections = [word for word in candidates if OSA.distance(typed_word, word) <= 1]
    if corrections or len(typed_word) < MIN_LENGTH_FOR_TWO_TYPOS:
        return corrections
    similar_words = words.filter(word__trigram_similar=typed_word)
    return list(
        similar_words.order_by(TrigramDistance("word", typed_word))[:MAX_SIMILAR_WORD_COUNT]
    )


def _is_correctable(word: str) -> bool:
    return word.isalpha() and len(word) <= MAX_WORD_LENGTH


def _list_deletion_variants(word: str) -> list[str]:
    """Return `word`, whole and without each letter. Words one edit apart share a variant."""
    return [word[:index] + word[index + 1 :] for index in range(len(word) + 1)]
