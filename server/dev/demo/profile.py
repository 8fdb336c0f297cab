from datetime import timedelta

from dev.demo.images import draw_signature, store_image
from quitus.context import get_now
from quitus.landlords.models import Landlord
from quitus.subscriptions.service import get_subscription


def fill_profile(landlord: Landlord) -> None:
    """Give `landlord` the profile, signature and yearly plan of a long-standing user."""
    landlord.full_name = "Claire Aubert"
    landlord.address = "27 allée des Tilleuls\n33200 Bordeaux"
    landlord.email = "claire.aubert@example.com"
    landlord.payment_instructions = "IBAN FR76 0000 0000 0012 3456 7890 123\nClaire Aubert"
    landlord.signature_url = store_image(landlord, draw_signature(landlord.full_name)).url

    subscription = get_subscription(landlord)
    subscription.plan = "yearly"
    subscription.will_renew = True
    subscription.trial_ends_at = get_now() - timedelta(days=400)
    subscription.expires_at = get_now() + timedelta(days=330)
