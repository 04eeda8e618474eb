from importlib.resources import files

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from tinlet.website.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/")
def show_landing_page(request: Request) -> Response:
    return render_page(request, "landing.html")


@router.get("/privacy")
def show_privacy_policy(request: Request) -> Response:
    return render_page(request, "privacy.html")


@router.get("/terms")
def show_terms(request: Request) -> Response:
    return render_page(request, "terms.html")


@router.get("/account-deletion")
def show_account_deletion(request: Request) -> Response:
    return render_page(request, "account_deletion.html")


@router.get("/fonts/inter.ttf")
def download_font() -> Response:
    font_path = files("fontpkg_inter") / "files" / "Inter[opsz,wght].ttf"
    return FileResponse(str(font_path), headers={"Cache-Control": "public, max-age=2592000"})
