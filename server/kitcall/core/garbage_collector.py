import gc

# CPython's default of 700 collects about a hundred times during one page of a full sync.
ALLOCATIONS_PER_COLLECTION = 20_000


def tune_garbage_collector() -> None:
    """Call once after start-up. Later collections skip the modules and schemas loaded so far."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
