import os
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory

import uvicorn

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the 60 s for which common proxies keep an idle connection.
KEEP_ALIVE_SECONDS = 75
# uvicorn kills a child process that fails its health check for this long. Under high load,
# imports alone exceed its default of 5 s.
PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS = 60
MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
METRICS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

LOG_CONFIGURATION = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"line": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "line",
            "stream": "ext://sys.stdout",
        }
    },
    # At INFO, the HTTP client would log URLs that contain purchase tokens.
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    "loggers": {"tinlet": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}


@contextmanager
def share_child_metrics() -> Iterator[None]:
    """Make child processes keep their metrics in files, so that each can report their sum."""
    with TemporaryDirectory(prefix="tinlet-metrics-") as metrics_directory:
        os.environ[METRICS_DIRECTORY_VARIABLE] = metrics_directory
        yield


def run_http_server(app_factory_name: str, *, host: str, port: int, process_count: int = 1) -> None:
    uvicorn.run(
        app_factory_name,
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        access_log=False,
        server_header=False,
        log_config=LOG_CONFIGURATION,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
