from collections.abc import Sequence


def merge_steps(
    base_steps: Sequence[str], edited_steps: Sequence[str], stored_steps: Sequence[str]
) -> list[str]:
    """Apply the edit from `base_steps` to `edited_steps` to the concurrently edited `stored_steps`.

    A step is identified by its text. The edit decides the order, and a step that was added
    concurrently follows its stored predecessor. The app's mergeSteps gives the same result.
    """
    merged_steps = [step for step in edited_steps if step in stored_steps or step not in base_steps]
    insert_index = 0
    for step in stored_steps:
        if step in merged_steps:
            insert_index = merged_steps.index(step) + 1
        elif step not in base_steps:
            merged_steps.insert(insert_index, step)
            insert_index += 1
    # A template needs a step, also when each side removed those that the other kept.
    return merged_steps or list(edited_steps)
