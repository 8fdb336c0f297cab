from sqlalchemy import select

from quitus.auth.addresses import get_mailbox_key
from quitus.auth.schemas import SignInReply, SignInRequest
from quitus.auth.sessions import start_session
from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.landlords.service import create_landlord


def sign_in(identity: SignInRequest) -> SignInReply:
    """Start a session for an address whose ownership the caller has verified."""
    mailbox_key = get_mailbox_key(identity.email)
    landlord = db.session.scalar(select(Landlord).where(Landlord.mailbox_key == mailbox_key))
    is_new_account = landlord is None
    if landlord is None:
        landlord = create_landlord(identity.email, identity.time_zone, identity.language)
    return SignInReply(
        token=start_session(landlord), landlord_id=landlord.id, is_new_account=is_new_account
    )
