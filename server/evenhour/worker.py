"""Production entry of the worker and the scheduler: `celery --app evenhour.worker worker`."""

from evenhour.jobs import create_celery_app
from evenhour.settings import Settings

app = create_celery_app(Settings())
