from uuid import UUID

from sqlalchemy import delete

from quitus.auth.models import SignInCode
from quitus.context import get_adapters
from quitus.database import db
from quitus.erasure.models import PendingErasure
from quitus.google_sign_in.models import GoogleSignInCode
from quitus.landlords.models import Landlord
from quitus.records import add_record


def delete_account(landlord: Landlord) -> None:
    """Delete every row, and leave the files to a job. The caller holds the landlord's lock.

    Sessions, queued sends and schedules cascade from the landlord's row, so sign-in and sending
    stop with this transaction, and no other code needs a "deleted" condition.
    """
    addresses = [landlord.sign_in_email, landlord.mailbox_key]
    db.session.execute(delete(GoogleSignInCode).where(GoogleSignInCode.email.in_(addresses)))
    db.session.execute(delete(SignInCode).where(SignInCode.mailbox_key == landlord.mailbox_key))
    db.session.execute(
        delete(Landlord).where(Landlord.id == landlord.id),
        execution_options={"synchronize_session": False},
    )
    add_record(PendingErasure(id=landlord.id))


def erase_files(landlord_id: UUID) -> None:
    get_adapters().file_storage.delete_all_files(landlord_id)
    db.session.execute(delete(PendingErasure).where(PendingErasure.id == landlord_id))
