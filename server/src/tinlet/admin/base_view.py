from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from sqladmin import Flash, ModelView


class StaffView(ModelView):
    """A searchable list. SQLAdmin's generic writes are off because they bypass the services."""

    can_create = False
    can_edit = False
    can_delete = False
    can_export = False
    can_view_details = False
    page_size = 25

    def redirect_to_list(self, request: Request, message: str) -> Response:
        Flash.success(request, message)
        return RedirectResponse(f"/admin/{self.identity}/list", HTTPStatus.SEE_OTHER)
