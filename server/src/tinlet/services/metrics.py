"""Prometheus metrics. The request metrics are the sums of one `tinlet serve` command."""

import os
from collections.abc import Iterator

from prometheus_client import CollectorRegistry, Counter, Histogram, Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.database import Database
from tinlet.http_server import METRICS_DIRECTORY_VARIABLE
from tinlet.models.account import Account, PendingRevocation
from tinlet.models.job_run import JobRun
from tinlet.models.outgoing_mail import OutgoingMail
from tinlet.models.stored_file import PendingDirectoryRemoval, StoredFile
from tinlet.models.subscription import Subscription
from tinlet.services.files import RETENTION_PERIOD

REQUEST_COUNTER = Counter("tinlet_requests", "HTTP requests.", ["method", "route", "status"])
DURATION_HISTOGRAM = Histogram(
    "tinlet_request_duration_seconds", "Duration of HTTP requests.", ["method", "route"]
)


class DatabaseCollector(Collector):
    def __init__(self, database: Database) -> None:
        self._database = database

    def collect(self) -> Iterator[Metric]:
        with self._database.begin() as session:
            yield measure_pending_jobs(session)
            yield measure_job_runs(session)
            yield measure_stored_bytes(session)


def measure_pending_jobs(session: Session) -> Metric:
    now = get_current_time()
    count_query = select(func.count())
    query_by_job_name = {
        "send_queued_mails": count_query.select_from(OutgoingMail),
        "send_pending_revocations": count_query.select_from(PendingRevocation),
        "remove_pending_directories": count_query.select_from(PendingDirectoryRemoval),
        "recheck_subscriptions": count_query.where(Subscription.next_check_at <= now),
        "purge_deleted_files": count_query.where(StoredFile.deleted_at < now - RETENTION_PERIOD),
    }
    # Prometheus reserves the label "job" for the scrape target.
    gauge = GaugeMetricFamily("tinlet_pending_jobs", "Rows that await a job.", labels=["name"])
    for job_name, query in query_by_job_name.items():
        gauge.add_metric([job_name], session.scalars(query).one())
    return gauge


def measure_job_runs(session: Session) -> Metric:
    gauge = GaugeMetricFamily(
        "tinlet_job_success_timestamp_seconds", "End of the last successful run.", labels=["name"]
    )
    for run in session.scalars(select(JobRun)):
        gauge.add_metric([run.job_name], run.finished_at.timestamp())
    return gauge


def measure_stored_bytes(session: Session) -> Metric:
    file_bytes = session.scalar(select(func.sum(Account.stored_bytes)))
    database_bytes = session.scalars(select(func.pg_database_size(func.current_database()))).one()
    gauge = GaugeMetricFamily("tinlet_stored_bytes", "Size of the stored data.", labels=["kind"])
    gauge.add_metric(["files"], file_bytes or 0)
    gauge.add_metric(["database"], database_bytes)
    return gauge


def record_request(*, method: str, route: str, status: int, duration_seconds: float) -> None:
    REQUEST_COUNTER.labels(method, route, status).inc()
    DURATION_HISTOGRAM.labels(method, route).observe(duration_seconds)


def render_metrics(database: Database) -> bytes:
    registry = CollectorRegistry()
    registry.register(DatabaseCollector(database))
    if METRICS_DIRECTORY_VARIABLE in os.environ:
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    else:
        registry.register(REQUEST_COUNTER)
        registry.register(DURATION_HISTOGRAM)
    return generate_latest(registry)
