"""The app's tests read the same files, so both sides normalize alike."""

import json
from pathlib import Path

import pytest

from kitcall.core.text import fold_text, split_search_terms
from kitcall.items.code_keys import normalize_code, normalize_nfc_uid

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test" / "vectors"


def load_vectors(name):
    vectors = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return [(vector["input"], vector["expected"]) for vector in vectors]


@pytest.mark.parametrize(("text", "expected"), load_vectors("fold-text"))
def test_fold_text(text, expected):
    assert fold_text(text) == expected


@pytest.mark.parametrize(("query", "expected"), load_vectors("search-terms"))
def test_split_search_terms(query, expected):
    assert split_search_terms(query) == expected


@pytest.mark.parametrize(("code", "expected"), load_vectors("code-keys"))
def test_normalize_code(code, expected):
    assert normalize_code(code) == expected


@pytest.mark.parametrize(("uid", "expected"), load_vectors("nfc-uids"))
def test_normalize_nfc_uid(uid, expected):
    assert normalize_nfc_uid(uid) == expected
