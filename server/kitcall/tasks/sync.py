from kitcall.sync.types import SyncedType
from kitcall.tasks.models import Task
from kitcall.tasks.schemas import TaskPublic

SYNCED_TYPES = [SyncedType("tasks", "task.updated", Task, TaskPublic)]
