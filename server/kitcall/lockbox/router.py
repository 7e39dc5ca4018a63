from fastapi import APIRouter

from kitcall.accounts.dependencies import ADMIN_ONLY
from kitcall.lockbox import document_router, key_router, share_router

router = APIRouter(tags=["lockbox"])
router.include_router(key_router.router, prefix="/lockbox", dependencies=ADMIN_ONLY)
router.include_router(document_router.router, prefix="/lockbox", dependencies=ADMIN_ONLY)
router.include_router(share_router.router)
