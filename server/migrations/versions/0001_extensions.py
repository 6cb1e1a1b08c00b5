"""Create the extensions, and the functions that generated columns and searches call."""

from alembic import op

revision = "0001"
down_revision = None

# Albanian spells loanwords by sound. Applied in order, these replacements give both spellings the same key.
SPELLING_RULES = [
    # Words whose spellings differ by more than the rules below.
    ("borek", "byrek"),
    ("coca", "koka"),
    ("gyro", "gjiro"),
    ("kebab", "qebap"),
    ("qebab", "qebap"),
    ("margher", "margar"),
    ("marger", "margar"),
    ("souvl", "sufl"),
    ("tzatz", "xax"),
    # Italian and English letter groups: bruschetta, prosciutto, macchiato, focaccia, lasagna, pizza, sandwich.
    ("sch", "sk"),
    ("sci", "sh"),
    ("cch", "k"),
    ("ccia", "ca"),
    ("ccio", "co"),
    ("gn", "nj"),
    ("gh", "g"),
    ("zz", "c"),
    ("ch", "c"),
    ("ou", "u"),
    ("x", "ks"),
    # Single letters: qofte, byrek, sanduiç, rizoto, makijato.
    *zip("qywzj", "kuusi", strict=True),
    *((letter * 2, letter) for letter in "bcfilmnprst"),
]


def build_folding_sql(value_sql: str) -> str:
    for spelling, replacement in SPELLING_RULES:
        value_sql = f"replace({value_sql}, '{spelling}', '{replacement}')"
    # A hard c becomes k (carbonara), except in a word's last two letters, so that pica does not match pikant.
    return f"regexp_replace({value_sql}, 'c(?=[aou][a-z]|[lr])', 'k', 'g')"


def upgrade() -> None:
    for extension in ("cube", "unaccent", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE, and a generated column needs an IMMUTABLE function.
    op.execute("""
        CREATE FUNCTION fold_case_and_accents(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', normalize(value, NFC)))
    """)
    op.execute(f"""
        CREATE FUNCTION fold_spelling(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN {build_folding_sql("value")}
    """)
    # Oda's becomes odas, and Li-Ro liro. unaccent() has already replaced typographic apostrophes and dashes.
    op.execute(r"""
        CREATE FUNCTION remove_word_punctuation(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN regexp_replace(value, '([a-z])[''.-]', '\1', 'g')
    """)
    # The text in its own spelling, then each word's spelling key between spaces.
    op.execute("""
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN remove_word_punctuation(fold_case_and_accents(value)) || ' '
            || fold_spelling(translate(fold_case_and_accents(value), '()"/,+&-', repeat(' ', 8))) || ' '
    """)
    # LIKE patterns for `word` anywhere in the text, and for each stem at the start of a spelling key.
    # A stem whose key has under four letters must end the word or precede a, e or i: pizz matches pica, not pickle.
    # Escaping comes last, because unaccent() turns a fullwidth percent sign into a wildcard.
    op.execute(r"""
        CREATE FUNCTION build_search_patterns(word text, stems text[]) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ARRAY(
            SELECT '%' || regexp_replace(remove_word_punctuation(fold_case_and_accents(word)), '[%_\\]', '\\\&', 'g')
                || '%'
            UNION ALL
            SELECT '% ' || stem_key || ending || '%'
            FROM
                unnest(stems) AS stem,
                fold_spelling(stem) AS stem_key,
                unnest(CASE WHEN length(stem_key) < 4 THEN ARRAY[' ', 'a', 'e', 'i'] ELSE ARRAY[''] END) AS ending
        )
    """)
    # cosd(90 - lng) is sind(lng) without the subnormal results, whose product PostgreSQL rejects as an underflow.
    op.execute("""
        CREATE FUNCTION build_unit_vector(lat float8, lng float8) RETURNS cube
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * cosd(90 - lng), sind(lat)])
    """)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION build_unit_vector, build_search_patterns, normalize_search_text, fold_spelling,"
        " remove_word_punctuation, fold_case_and_accents"
    )
