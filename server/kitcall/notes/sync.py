from kitcall.notes.models import GearNote
from kitcall.notes.schemas import GearNotePublic
from kitcall.sync.types import SyncedType

SYNCED_TYPES = [SyncedType("notes", "note.updated", GearNote, GearNotePublic)]
