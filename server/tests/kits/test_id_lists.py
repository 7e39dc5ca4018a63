from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitcall.core.errors import InvalidInputError
from kitcall.kits.id_lists import IdListChange, build_replacement, merge_ids

ALL_IDS = [UUID(int=number) for number in range(8)]

id_lists = st.lists(st.sampled_from(ALL_IDS), unique=True)
quick = settings(max_examples=50, derandomize=True, deadline=None)


def apply_change(current_ids, change, max_count=100):
    return merge_ids(current_ids, change, ALL_IDS, max_count=max_count, field="itemIds")


@quick
@given(id_lists, id_lists)
def test_replacement_yields_the_new_ids(current_ids, new_ids):
    merged_ids = apply_change(current_ids, build_replacement(current_ids, new_ids))

    assert sorted(merged_ids) == sorted(new_ids)


@quick
@given(id_lists, id_lists, id_lists)
def test_change_is_idempotent(current_ids, seen_ids, edited_ids):
    change = build_replacement(seen_ids, edited_ids)

    merged_ids = apply_change(current_ids, change)

    assert apply_change(merged_ids, change) == merged_ids


def test_merge_refuses_a_result_above_the_limit():
    with pytest.raises(InvalidInputError, match="the limit is 2"):
        apply_change(ALL_IDS[:2], IdListChange(add=[ALL_IDS[2]]), max_count=2)
