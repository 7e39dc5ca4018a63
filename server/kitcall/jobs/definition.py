from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from kitcall.core.context import AppContext


@dataclass(frozen=True)
class Job:
    """Background work that finds its own input in the database, so it is safe to run twice."""

    name: str
    run: Callable[[AppContext], Coroutine[Any, Any, None]]
    interval: timedelta
