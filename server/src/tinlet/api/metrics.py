from secrets import compare_digest

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST

from tinlet.api.authentication import Credentials
from tinlet.api.dependencies import ContextDependency
from tinlet.errors import NotFoundError, UnauthorizedError
from tinlet.services.metrics import render_metrics

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
def get_metrics(context: ContextDependency, credentials: Credentials) -> Response:
    expected_token = context.settings.metrics_token
    if expected_token is None:
        raise NotFoundError("not_found", "METRICS_TOKEN is not set")
    token = credentials.credentials if credentials else ""
    if not compare_digest(token.encode(), expected_token.get_secret_value().encode()):
        raise UnauthorizedError("invalid_token", "the Bearer token is not METRICS_TOKEN")
    return Response(render_metrics(context.database), media_type=CONTENT_TYPE_LATEST)
