from datetime import timedelta

from quitus.exports.building import advance_export
from quitus.exports.models import Export
from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job


def advance_next_export() -> bool:
    return process_next_due_row(Export.due_at, advance_export, Export.attempts)


JOBS = [Job("build_exports", timedelta(seconds=2), advance_next_export)]
