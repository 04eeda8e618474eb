from http import HTTPStatus

from fastapi import Request, Response
from sqladmin.authentication import AuthenticationBackend

from tinlet.admin.transactions import run_in_transaction
from tinlet.services.staff import LoginRateLimitError, is_valid_session_key, verify_login
from tinlet.website.client_address import get_client_address
from tinlet.website.rendering import render_page

LOGIN_TEMPLATE = "sqladmin/login.html"


class StaffAuthentication(AuthenticationBackend):
    async def login(self, request: Request) -> Response | bool:
        form = await request.form(max_files=0)
        email = str(form.get("email", ""))
        try:
            user = await run_in_transaction(
                request,
                verify_login,
                email=email,
                password=str(form.get("password", "")),
                client_address=get_client_address(request),
            )
        except LoginRateLimitError:
            return render_page(
                request, LOGIN_TEMPLATE, status_code=HTTPStatus.TOO_MANY_REQUESTS, email=email
            )
        if user is None:
            return render_page(
                request, LOGIN_TEMPLATE, status_code=HTTPStatus.BAD_REQUEST, email=email
            )
        request.session["session_key"] = user.session_key
        return True

    async def logout(self, request: Request) -> bool:
        request.session.clear()
        return True

    async def authenticate(self, request: Request) -> bool:
        session_key = request.session.get("session_key")
        if session_key is None:
            return False
        return await run_in_transaction(request, is_valid_session_key, session_key)
