from uuid import uuid4

from quitus.api.fields import Language
from quitus.auth.addresses import get_mailbox_key
from quitus.context import get_now
from quitus.errors import InvalidFieldError
from quitus.files.service import find_file
from quitus.landlords.models import DEFAULT_TIME_ZONE, Landlord
from quitus.landlords.schemas import LandlordPatch
from quitus.records import add_record, get_record, update_record
from quitus.schedules.models import Schedule
from quitus.subscriptions.service import start_trial


def create_landlord(
    email: str, time_zone: str = DEFAULT_TIME_ZONE, language: Language = "fr"
) -> Landlord:
    landlord_id = uuid4()
    landlord = add_record(
        Landlord(
            id=landlord_id,
            auth_subject=str(landlord_id),
            sign_in_email=email,
            mailbox_key=get_mailbox_key(email),
            email=email,
            time_zone=time_zone,
            document_language=language,
            app_language=language,
        )
    )
    start_trial(landlord)
    add_record(Schedule(id=landlord_id, landlord_id=landlord_id))
    return landlord


def update_landlord(landlord: Landlord, patch: LandlordPatch) -> Landlord:
    if patch.signature_url is not None:
        check_signature_file(landlord, patch.signature_url)
    if patch.time_zone or patch.reminder_time:
        # The next run was computed from the previous values.
        get_record(landlord, Schedule, landlord.id).next_run_at = get_now()
    return update_record(landlord, patch.get_changes())


def check_signature_file(landlord: Landlord, url: str) -> None:
    stored_file = find_file(landlord, url)
    if stored_file is None or stored_file.extension == "pdf":
        raise InvalidFieldError("signatureUrl", "file_missing", f"{url} is not an uploaded image")
