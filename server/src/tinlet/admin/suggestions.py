from fastapi import Request, Response
from sqladmin import expose
from sqlalchemy import Select, select
from starlette.convertors import IntegerConvertor, register_url_convertor

from tinlet.admin.base_view import StaffView
from tinlet.admin.transactions import run_in_transaction
from tinlet.models.shop import ShopSuggestion, SuggestionStatus
from tinlet.schemas.shop_input import ShopDetails, ShopDraft
from tinlet.services import shop_suggestions
from tinlet.services.shops import find_shops_by_name
from tinlet.website.rendering import render_page
from tinlet.website.shop_form import ShopForm, prefill_shop_form, read_shop_form


class RowIdConvertor(IntegerConvertor):
    """Matches only numbers that fit an integer column."""

    regex = "[0-9]{1,9}"


register_url_convertor("row_id", RowIdConvertor())


class SuggestionView(StaffView, model=ShopSuggestion):
    list_template = "admin/suggestion_list.html"
    column_searchable_list = ("name", "address")
    column_default_sort = ("created_at", True)

    def list_query(self, request: Request) -> Select[ShopSuggestion]:
        status = request.query_params.get("status", SuggestionStatus.PENDING)
        return select(ShopSuggestion).where(ShopSuggestion.status == status)

    @expose("/{id:row_id}")
    async def show_suggestion(self, request: Request) -> Response:
        return await _render_review(request, submitted_form=None)

    @expose("/{id:row_id}/save", methods=["POST"])
    async def save_suggestion(self, request: Request) -> Response:
        form = await read_shop_form(request)
        draft = form.validate_as(ShopDraft)
        if draft is None:
            return await _render_review(request, submitted_form=form)
        suggestion = await _get_suggestion(request)
        edited_fields = form.find_changed_fields(suggestion)
        await run_in_transaction(
            request, shop_suggestions.edit_suggestion, suggestion.id, draft, edited_fields
        )
        return self.redirect_to_list(request, f"{draft.name} is saved for later.")

    @expose("/{id:row_id}/publish", methods=["POST"])
    async def publish_suggestion(self, request: Request) -> Response:
        form = await read_shop_form(request)
        details = form.validate_as(ShopDetails)
        if details is None:
            return await _render_review(request, submitted_form=form)
        suggestion = await _get_suggestion(request)
        edited_fields = form.find_changed_fields(suggestion)
        await run_in_transaction(
            request, shop_suggestions.publish_suggestion, suggestion.id, details, edited_fields
        )
        return self.redirect_to_list(request, f"{details.name} is published.")

    @expose("/{id:row_id}/reject", methods=["POST"])
    async def reject_suggestion(self, request: Request) -> Response:
        await run_in_transaction(
            request, shop_suggestions.reject_suggestion, request.path_params["id"]
        )
        return self.redirect_to_list(request, "The suggestion is rejected.")


async def _get_suggestion(request: Request) -> ShopSuggestion:
    return await run_in_transaction(
        request, shop_suggestions.get_suggestion, request.path_params["id"]
    )


async def _render_review(request: Request, *, submitted_form: ShopForm | None) -> Response:
    suggestion = await _get_suggestion(request)
    suggested_shop = shop_suggestions.build_suggested_shop(suggestion)
    same_name_shops = await run_in_transaction(
        request, find_shops_by_name, name=suggestion.name, country=suggestion.country
    )
    form = submitted_form or prefill_shop_form(suggested_shop)
    return render_page(
        request,
        "admin/suggestion_review.html",
        status_code=form.status_code,
        suggestion=suggestion,
        suggested_shop=suggested_shop,
        same_name_shops=same_name_shops,
        form=form,
    )
