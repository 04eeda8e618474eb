from fastapi import Request, Response
from sqladmin import expose
from sqlalchemy import Select, select

from tinlet.admin.base_view import StaffView
from tinlet.admin.transactions import run_in_transaction
from tinlet.models.shop import Shop
from tinlet.schemas.shop_input import ShopDetails
from tinlet.services import shops
from tinlet.website.rendering import render_page
from tinlet.website.shop_form import ShopForm, prefill_shop_form, read_shop_form


class ShopView(StaffView, model=Shop):
    list_template = "admin/shop_list.html"
    column_searchable_list = ("name", "address")
    column_default_sort = "name"

    def list_query(self, request: Request) -> Select[Shop]:
        is_removed = request.query_params.get("status") == "removed"
        return select(Shop).where(Shop.is_removed == is_removed)

    @expose("/new", methods=["GET", "POST"])
    async def add_shop(self, request: Request) -> Response:
        if request.method == "POST":
            return await self._publish_form(request, shop=None)
        return _render_editor(request, ShopForm(), shop=None)

    @expose("/{id}/edit", methods=["GET", "POST"])
    async def edit_shop(self, request: Request) -> Response:
        shop = await run_in_transaction(request, shops.get_shop, request.path_params["id"])
        if request.method == "POST":
            return await self._publish_form(request, shop=shop)
        return _render_editor(request, prefill_shop_form(shop), shop=shop)

    @expose("/{id}/remove", methods=["GET", "POST"])
    async def remove_shop(self, request: Request) -> Response:
        shop = await run_in_transaction(request, shops.get_shop, request.path_params["id"])
        if request.method != "POST":
            return render_page(request, "admin/shop_removal.html", shop=shop)
        await run_in_transaction(request, shops.remove_shop, shop.id)
        return self.redirect_to_list(request, f"{shop.name} is removed from the directory.")

    async def _publish_form(self, request: Request, *, shop: Shop | None) -> Response:
        form = await read_shop_form(request)
        details = form.validate_as(ShopDetails)
        if details is None:
            return _render_editor(request, form, shop=shop)
        await run_in_transaction(
            request, shops.publish_shop, details, shop_id=shop.id if shop else None
        )
        return self.redirect_to_list(request, f"{details.name} is published.")


def _render_editor(request: Request, form: ShopForm, *, shop: Shop | None) -> Response:
    return render_page(
        request, "admin/shop_editor.html", status_code=form.status_code, form=form, shop=shop
    )
