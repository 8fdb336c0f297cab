from uuid import uuid4

from quitus.api.fields import Language
from quitus.landlords.models import DEFAULT_TIME_ZONE, Landlord
from quitus.records import add_record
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
            email=email,
            time_zone=time_zone,
            document_language=language,
            app_language=language,
        )
    )
    start_trial(landlord)
    return landlord
