"""Runs the application with the real model under Uvicorn."""

import gc
import logging
import warnings

import uvicorn
from fastapi import FastAPI

from app.config import Settings, load_settings
from app.main import create_app
from app.vision.onnx_analyzer import OnnxGarmentAnalyzer


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s: %(name)s: %(message)s")
    # Both libraries describe the content of malformed uploads.
    logging.getLogger("python_multipart").setLevel(logging.CRITICAL)
    warnings.filterwarnings("ignore", module="PIL")


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    # Keeps the imported modules out of full collections, which would pause a request for 60 ms.
    gc.freeze()
    return create_app(
        settings, lambda: OnnxGarmentAnalyzer(thread_count=settings.inference_thread_count)
    )


def run_server() -> None:
    settings = load_settings(Settings)
    uvicorn.run(
        "app.server:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.process_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # Uvicorn logs the client address with each request and each WebSocket handshake.
        access_log=False,
        ws="none",
        server_header=False,
    )
