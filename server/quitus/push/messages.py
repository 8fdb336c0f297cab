from collections.abc import Sequence
from dataclasses import dataclass

from quitus.api.fields import Language
from quitus.notifications.models import Notification, NotificationKind
from quitus.push.interface import PushMessage
from quitus.rendering.filters import format_list, format_money

MAX_LISTED_NAMES = 4


@dataclass(frozen=True)
class Wording:
    title: str
    plural_title: str
    body: str


WORDINGS: dict[Language, dict[NotificationKind, Wording]] = {
    "en": {
        "rentDueTomorrow": Wording(
            "Rent due tomorrow", "{count} rents due tomorrow", "{names}: {amount}"
        ),
        "rentDueToday": Wording("Rent due today", "{count} rents due today", "{names}: {amount}"),
        "rentLate": Wording("Rent is late", "{count} rents are late", "{names}: {amount} unpaid"),
        "revisionDue": Wording(
            "Rent revision coming up",
            "{count} rent revisions coming up",
            "For {names}. Tap to work out the new rent.",
        ),
        "sendFailed": Wording(
            "Email not sent", "{count} emails not sent", "To {names}. Tap to try again."
        ),
        "emailBounced": Wording(
            "Email not delivered", "{count} emails not delivered", "To {names}. Check the address."
        ),
        "sendBlocked": Wording(
            "Automatic email not sent",
            "{count} automatic emails not sent",
            "To {names}. Tap to see what to fix.",
        ),
    },
    "fr": {
        "rentDueTomorrow": Wording(
            "Loyer attendu demain", "{count} loyers attendus demain", "{names}\u00a0: {amount}"
        ),
        "rentDueToday": Wording(
            "Loyer attendu aujourd’hui",
            "{count} loyers attendus aujourd’hui",
            "{names}\u00a0: {amount}",
        ),
        "rentLate": Wording(
            "Loyer en retard",
            "{count} loyers en retard",
            "{names}\u00a0: il reste {amount} à payer",
        ),
        "revisionDue": Wording(
            "Révision de loyer à venir",
            "{count} révisions de loyer à venir",
            "Pour {names}. Touchez pour calculer le nouveau loyer.",
        ),
        "sendFailed": Wording(
            "E-mail non envoyé",
            "{count} e-mails non envoyés",
            "Pour {names}. Touchez pour réessayer.",
        ),
        "emailBounced": Wording(
            "E-mail non distribué",
            "{count} e-mails non distribués",
            "Pour {names}. Vérifiez l’adresse.",
        ),
        "sendBlocked": Wording(
            "Envoi automatique bloqué",
            "{count} envois automatiques bloqués",
            "Pour {names}. Touchez pour voir quoi corriger.",
        ),
    },
}


def build_push_message(notifications: Sequence[Notification], language: Language) -> PushMessage:
    """Summarize notifications of one kind in one message."""
    wording = WORDINGS[language][notifications[0].kind]
    balance_cents = sum(item.data.get("balanceCents", 0) for item in notifications)
    body = wording.body.format(
        names=format_names(notifications, language), amount=format_money(language, balance_cents)
    )
    if len(notifications) == 1:
        return PushMessage(wording.title, body, build_link_data(notifications[0]))
    title = wording.plural_title.format(count=len(notifications))
    return PushMessage(title, body, {"kind": notifications[0].kind})


def format_names(notifications: Sequence[Notification], language: Language) -> str:
    names = sorted({name for item in notifications for name in item.data["tenantNames"]})
    if len(names) <= MAX_LISTED_NAMES:
        return format_list(language, names)
    return f"{', '.join(names[:MAX_LISTED_NAMES])} +{len(names) - MAX_LISTED_NAMES}"


def build_link_data(notification: Notification) -> dict[str, str]:
    ids = {
        "notificationId": notification.id,
        "rentPeriodId": notification.rent_period_id,
        "documentId": notification.document_id,
        "tenantId": notification.tenant_id,
        "leaseId": notification.lease_id,
    }
    return {"kind": notification.kind} | {name: str(value) for name, value in ids.items() if value}
