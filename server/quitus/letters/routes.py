from collections.abc import Callable
from typing import TypeVar

from apiflask import APIBlueprint

from quitus.api.request_cycle import get_current_landlord
from quitus.documents.models import Document
from quitus.documents.schemas import DocumentReply
from quitus.landlords.models import Landlord
from quitus.letters.deposits import issue_deposit_statement
from quitus.letters.overdue_reminders import issue_overdue_reminder
from quitus.letters.revisions import apply_rent_revision
from quitus.letters.schemas import DepositStatementCreate, OverdueReminderCreate, RentRevisionCreate
from quitus.records import find_record

LetterCreateT = TypeVar(
    "LetterCreateT", RentRevisionCreate, DepositStatementCreate, OverdueReminderCreate
)

blueprint = APIBlueprint("letters", __name__)


@blueprint.post("/rent-revisions")
@blueprint.input(RentRevisionCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_rent_revision(json_data: RentRevisionCreate) -> Document:
    """Revise a lease's rent by the IRL index, and issue the letter."""
    return issue_letter_once(apply_rent_revision, json_data)


@blueprint.post("/deposit-statements")
@blueprint.input(DepositStatementCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_deposit_statement(json_data: DepositStatementCreate) -> Document:
    """Issue the statement of a lease's deposit. A lease has one live statement at most."""
    return issue_letter_once(issue_deposit_statement, json_data)


@blueprint.post("/overdue-reminders")
@blueprint.input(OverdueReminderCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_overdue_reminder(json_data: OverdueReminderCreate) -> Document:
    """Issue a reminder that lists a late period and the lease's other late periods."""
    return issue_letter_once(issue_overdue_reminder, json_data)


def issue_letter_once(
    issue_letter: Callable[[Landlord, LetterCreateT], Document], fields: LetterCreateT
) -> Document:
    """Return the document whose id is `fields.id`, calling `issue_letter` if there is none."""
    landlord = get_current_landlord()
    return find_record(landlord, Document, fields.id) or issue_letter(landlord, fields)
