from sqlalchemy import select

from quitus.auth.schemas import SignInReply, SignInRequest
from quitus.auth.sessions import start_session
from quitus.database import db
from quitus.landlords.models import Landlord
from quitus.landlords.service import create_landlord


def sign_in(identity: SignInRequest) -> SignInReply:
    """Start a session for an address whose ownership the caller has verified."""
    landlord = db.session.scalar(select(Landlord).where(Landlord.sign_in_email == identity.email))
    is_new_account = landlord is None
    if landlord is None:
        landlord = create_landlord(identity.email, identity.time_zone, identity.language)
    return SignInReply(
        token=start_session(landlord), landlord_id=landlord.id, is_new_account=is_new_account
    )
