"""Text search on generated columns. The first migration defines the SQL functions and the spelling rules."""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ARRAY, ColumnElement, Computed, Index, SQLColumnExpression, Text, any_, bindparam, func, text
from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.text import LANGUAGES

WORD_PARAMETER_PREFIX = "word_"
QUERY_WORD = re.compile(r'[^\s,.;:!?"“”()/-]+')
# The variants of a shorter word would match unrelated names.
WORD_WITH_VARIANTS = re.compile(r"[a-z]{4,}")
# Albanian definite and plural endings and the English plural, after a stem of at least four letters.
INFLECTED_WORD = re.compile(r"([a-z]{4,}?)(?:[aei]t|i[ao]|[aeious])")
# A word of four letters keeps its length, because its stem is too short: tavë and tava, not tav.
ALTERNATE_ENDINGS = {"a": "e", "e": "a"}
# Diners type these before a name that may not contain them: "restorant era" for "Era".
STOP_WORDS = {"restorant", "restoranti", "restaurant"}


def build_search_column(*sql_expressions: str) -> Mapped[str]:
    """Build a generated column with one line for each of `sql_expressions`. The first is the row's own name."""
    lines = [f"normalize_search_text({expression})" for expression in sql_expressions]
    return mapped_column(Computed(" || chr(10) || ".join(lines), persisted=True), deferred=True)


def build_localized_search_column(*column_names: str) -> Mapped[str]:
    texts = [" || ' ' || ".join(f"({name} ->> '{language}')" for language in LANGUAGES) for name in column_names]
    return build_search_column(*texts)


def extract_own_name(search_text: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.split_part(search_text, "\n", 1, type_=Text)


def build_search_index(table_name: str, where_sql: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=text(where_sql),
    )


def fold_case_and_accents(value: str) -> str:
    decomposed = unicodedata.normalize("NFKD", value.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def list_stems(word: str) -> list[str]:
    """Return the prefixes that the other grammatical forms of `word` start with."""
    folded_word = fold_case_and_accents(word)
    if not WORD_WITH_VARIANTS.fullmatch(folded_word):
        return []
    if match := INFLECTED_WORD.fullmatch(folded_word):
        return [match[1]]
    if ending := ALTERNATE_ENDINGS.get(folded_word[-1]):
        return [folded_word, folded_word[:-1] + ending]
    return [folded_word]


def list_query_words(query: str) -> list[str]:
    """Split `query` into words. Punctuation and stop words are kept only when it has nothing else."""
    words = QUERY_WORD.findall(query) or query.split()
    return [word for word in words if fold_case_and_accents(word) not in STOP_WORDS] or words


def collect_stems(query: str) -> set[str]:
    return {stem for word in list_query_words(query) for stem in list_stems(word) or [fold_case_and_accents(word)]}


def build_prefix_pattern(phrase: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Build a LIKE pattern for any spelling of `phrase` at the start of a word. `phrase` is not escaped."""
    return func.concat("% ", func.fold_spelling(func.fold_case_and_accents(phrase)), "%")


def build_search_values(query: str) -> dict[str, object]:
    """Return the bind values of `build_search_conditions`."""
    values: dict[str, object] = {}
    for index, word in enumerate(list_query_words(query)):
        name = f"{WORD_PARAMETER_PREFIX}{index}"
        values |= {name: word, f"stems_of_{name}": list_stems(word)}
    return values


def build_search_conditions(
    search_text: SQLColumnExpression[str], parameter_names: Iterable[str]
) -> list[ColumnElement[bool]]:
    """Build one condition for each query word in `parameter_names`."""
    patterns_by_word = [
        func.build_search_patterns(bindparam(name, type_=Text), bindparam(f"stems_of_{name}", type_=ARRAY(Text)))
        for name in sorted(parameter_names)
        if name.startswith(WORD_PARAMETER_PREFIX)
    ]
    return [search_text.like(any_(patterns)) for patterns in patterns_by_word]
