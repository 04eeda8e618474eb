from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from tinlet.website import pages, shops
from tinlet.website.rendering import STATIC_DIRECTORY


def mount_website(app: FastAPI) -> None:
    app.include_router(pages.router)
    app.include_router(shops.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
