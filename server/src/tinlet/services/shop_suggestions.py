from sqlalchemy import select
from sqlalchemy.orm import Session

from tinlet.countries import NAME_BY_COUNTRY_CODE
from tinlet.errors import ConflictError, NotFoundError
from tinlet.models.outgoing_mail import OutgoingMail
from tinlet.models.shop import ShopSuggestion, SuggestionStatus
from tinlet.models.staff_user import StaffUser
from tinlet.schemas.shop_input import ShopDetails, ShopDraft, SuggestionInput
from tinlet.services.shops import publish_shop


def submit_suggestion(
    session: Session,
    suggestion_input: SuggestionInput,
    *,
    corrected_shop_id: str | None,
    changed_fields: set[str],
    website_origin: str,
) -> ShopSuggestion:
    """Store the suggestion and, in the same transaction, queue a mail to each staff user."""
    suggestion = ShopSuggestion(
        corrected_shop_id=corrected_shop_id,
        changed_fields=sorted(changed_fields),
        **suggestion_input.model_dump(),
    )
    session.add(suggestion)
    session.flush()
    for staff_email in session.scalars(select(StaffUser.email)):
        session.add(_build_staff_mail(suggestion, staff_email, website_origin))
    return suggestion


def get_suggestion(session: Session, suggestion_id: int) -> ShopSuggestion:
    """Return the suggestion, locked until the transaction ends."""
    suggestion = session.get(ShopSuggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise NotFoundError("suggestion_not_found", f"no suggestion has the id {suggestion_id}")
    return suggestion


def build_suggested_shop(suggestion: ShopSuggestion) -> ShopDraft:
    """Return the shop as publishing would leave it."""
    values = {}
    for name in ShopDraft.model_fields:
        is_suggested = suggestion.corrected_shop is None or name in suggestion.changed_fields
        values[name] = getattr(suggestion if is_suggested else suggestion.corrected_shop, name)
    # The validators take form text, and these values are already validated.
    return ShopDraft.model_construct(**values)


def edit_suggestion(
    session: Session, suggestion_id: int, details: ShopDraft | ShopDetails, edited_fields: set[str]
) -> ShopSuggestion:
    suggestion = _get_pending_suggestion(session, suggestion_id)
    for field_name in edited_fields:
        setattr(suggestion, field_name, getattr(details, field_name))
    suggestion.changed_fields = sorted(edited_fields.union(suggestion.changed_fields))
    return suggestion


def publish_suggestion(
    session: Session, suggestion_id: int, details: ShopDetails, edited_fields: set[str]
) -> None:
    """A correction applies only the fields that the visitor or the staff changed."""
    suggestion = edit_suggestion(session, suggestion_id, details, edited_fields)
    shop_id = suggestion.corrected_shop_id
    field_names = set(suggestion.changed_fields) if shop_id else None
    publish_shop(session, details, shop_id=shop_id, field_names=field_names)
    if suggestion.sender_email is not None:
        session.add(_build_sender_mail(suggestion, suggestion.sender_email))
    _close_suggestion(suggestion, SuggestionStatus.PUBLISHED)


def reject_suggestion(session: Session, suggestion_id: int) -> None:
    _close_suggestion(_get_pending_suggestion(session, suggestion_id), SuggestionStatus.REJECTED)


def _get_pending_suggestion(session: Session, suggestion_id: int) -> ShopSuggestion:
    suggestion = get_suggestion(session, suggestion_id)
    if suggestion.status != SuggestionStatus.PENDING:
        raise ConflictError(
            "suggestion_closed", f"suggestion {suggestion_id} is already {suggestion.status}"
        )
    return suggestion


def _close_suggestion(suggestion: ShopSuggestion, status: SuggestionStatus) -> None:
    suggestion.status = status
    # The privacy policy limits the use of the address to the review.
    suggestion.sender_email = None


def _build_staff_mail(
    suggestion: ShopSuggestion, recipient: str, website_origin: str
) -> OutgoingMail:
    kind = "Shop correction" if suggestion.corrected_shop_id else "New shop suggestion"
    return OutgoingMail(
        recipient=recipient,
        subject=f"{kind}: {suggestion.name}",
        body=(
            f"{suggestion.name} ({NAME_BY_COUNTRY_CODE[suggestion.country]}) is waiting for review:"
            f"\n\n{website_origin}/admin/shop-suggestion/{suggestion.id}\n"
        ),
    )


def _build_sender_mail(suggestion: ShopSuggestion, recipient: str) -> OutgoingMail:
    kind = "correction" if suggestion.corrected_shop_id else "suggestion"
    return OutgoingMail(
        recipient=recipient,
        subject=f"Your {kind} for {suggestion.name} is published",
        body=(
            f"Thank you! Your {kind} for {suggestion.name} is now in Tinlet’s shop directory.\n\n"
            "We used your address only for this message.\n"
        ),
    )
