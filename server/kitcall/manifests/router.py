from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from kitcall.accounts.dependencies import CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.exports.spreadsheets import SpreadsheetFormat, describe_responses
from kitcall.manifests import service
from kitcall.manifests.documents import build_csv_response, build_pdf_response
from kitcall.manifests.schemas import Manifest
from kitcall.pdf.responses import PDF_RESPONSES

router = APIRouter(tags=["manifests"])

CSV_RESPONSES = describe_responses(SpreadsheetFormat.CSV)


async def load_shoot_manifest(shoot_id: UUID, caller: CallerDep, session: SessionDep) -> Manifest:
    # Closing the session frees its connection while the request waits for the PDF thread.
    async with session:
        return await service.load_shoot_manifest(session, caller.workspace, shoot_id)


async def load_checkout_manifest(
    checkout_id: UUID, caller: CallerDep, session: SessionDep
) -> Manifest:
    async with session:
        return await service.load_checkout_manifest(session, caller.workspace, checkout_id)


ShootManifestDep = Annotated[Manifest, Depends(load_shoot_manifest, scope="function")]
CheckoutManifestDep = Annotated[Manifest, Depends(load_checkout_manifest, scope="function")]


@router.get("/shoots/{shoot_id}/manifest")
async def get_shoot_manifest(manifest: ShootManifestDep) -> Manifest:
    return manifest


@router.get("/shoots/{shoot_id}/manifest/pdf", response_class=Response, responses=PDF_RESPONSES)
async def get_shoot_manifest_pdf(manifest: ShootManifestDep, caller: CallerDep) -> Response:
    return await build_pdf_response(manifest, caller.workspace)


@router.get("/shoots/{shoot_id}/manifest/csv", response_class=Response, responses=CSV_RESPONSES)
async def get_shoot_manifest_csv(manifest: ShootManifestDep) -> Response:
    return await build_csv_response(manifest)


@router.get("/checkouts/{checkout_id}/manifest")
async def get_checkout_manifest(manifest: CheckoutManifestDep) -> Manifest:
    return manifest


@router.get(
    "/checkouts/{checkout_id}/manifest/pdf", response_class=Response, responses=PDF_RESPONSES
)
async def get_checkout_manifest_pdf(manifest: CheckoutManifestDep, caller: CallerDep) -> Response:
    return await build_pdf_response(manifest, caller.workspace)


@router.get(
    "/checkouts/{checkout_id}/manifest/csv", response_class=Response, responses=CSV_RESPONSES
)
async def get_checkout_manifest_csv(manifest: CheckoutManifestDep) -> Response:
    return await build_csv_response(manifest)
