from kitcall.checklists.models import ChecklistRun, ChecklistTemplate
from kitcall.checklists.schemas import ChecklistRunPublic, ChecklistTemplatePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [
    SyncedType(
        "checklist_templates", "checklist.updated", ChecklistTemplate, ChecklistTemplatePublic
    ),
    SyncedType("checklist_runs", "checklist.updated", ChecklistRun, ChecklistRunPublic),
]
