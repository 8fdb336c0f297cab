from apiflask import APIBlueprint

from quitus.api.request_cycle import get_current_landlord
from quitus.documents.models import Document
from quitus.documents.schemas import DocumentReply
from quitus.letters.deposits import issue_deposit_statement
from quitus.letters.overdue_reminders import issue_overdue_reminder
from quitus.letters.revisions import apply_rent_revision
from quitus.letters.schemas import DepositStatementCreate, OverdueReminderCreate, RentRevisionCreate
from quitus.records import find_record

blueprint = APIBlueprint("letters", __name__)


@blueprint.post("/rent-revisions")
@blueprint.input(RentRevisionCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_rent_revision(json_data: RentRevisionCreate) -> Document:
    """Revise a lease's rent by the IRL index, and issue the letter."""
    landlord = get_current_landlord()
    existing_letter = find_record(landlord, Document, json_data.id)
    return existing_letter or apply_rent_revision(landlord, json_data)


@blueprint.post("/deposit-statements")
@blueprint.input(DepositStatementCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_deposit_statement(json_data: DepositStatementCreate) -> Document:
    """Issue the statement of a lease's deposit. A lease has one live statement at most."""
    landlord = get_current_landlord()
    existing_letter = find_record(landlord, Document, json_data.id)
    return existing_letter or issue_deposit_statement(landlord, json_data)


@blueprint.post("/overdue-reminders")
@blueprint.input(OverdueReminderCreate)
@blueprint.output(DocumentReply, status_code=201)
def create_overdue_reminder(json_data: OverdueReminderCreate) -> Document:
    """Issue a reminder that lists a late period and the lease's other late periods."""
    landlord = get_current_landlord()
    existing_letter = find_record(landlord, Document, json_data.id)
    return existing_letter or issue_overdue_reminder(landlord, json_data)
