"""What an account needs before it issues a document."""

from quitus.errors import ConflictError
from quitus.landlords.models import Landlord
from quitus.sends.blockers import Blocker
from quitus.subscriptions.service import has_active_subscription, require_active_subscription


def find_profile_blocker(landlord: Landlord) -> Blocker | None:
    if landlord.full_name and landlord.address:
        return None
    return Blocker("profile_incomplete", "The landlord needs a fullName and an address")


def can_issue_documents(landlord: Landlord) -> bool:
    return find_profile_blocker(landlord) is None and has_active_subscription(landlord)


def require_issuing_allowed(landlord: Landlord) -> None:
    require_active_subscription(landlord)
    if blocker := find_profile_blocker(landlord):
        raise ConflictError(blocker.code, blocker.message)
