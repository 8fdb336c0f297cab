"""The Celery application of the workers and the scheduler."""

from celery.signals import setup_logging

from quitus.jobs.celery_app import create_celery
from quitus.production.app import create_production_app
from quitus.production.logs import configure_logging
from quitus.production.settings import load_settings

# Celery leaves logging alone once this signal has a receiver.
setup_logging.connect(lambda **_: configure_logging(), weak=False)

settings = load_settings()
celery = create_celery(create_production_app(settings), settings.redis_url)
