from hypothesis import given
from hypothesis import strategies as st

from evenhour.codes import CODE_ALPHABET, normalize_code
from evenhour.schemas import normalize_line


@given(st.text(CODE_ALPHABET, min_size=6, max_size=6), st.text(" -\t\u2013", max_size=2))
def test_code_normalization_ignores_case_and_separators(code, separator):
    assert normalize_code(separator.join(["", *code.lower(), ""])) == code


@given(st.text(st.characters(exclude_categories=["Cc", "Cs"])))
def test_line_normalization_changes_only_the_whitespace_of_visible_text(suffix):
    line = f"Ada{suffix}"

    assert normalize_line(line).split() == line.split()
