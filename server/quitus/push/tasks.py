import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from quitus.context import get_adapters
from quitus.database import db
from quitus.jobs.claims import process_next_due_row
from quitus.jobs.runner import Job
from quitus.landlords.models import Landlord
from quitus.notifications.models import Notification
from quitus.push.interface import Platform, Push, PushMessage, UnregisteredTokenError
from quitus.push.messages import build_push_message
from quitus.push.models import Device
from quitus.sync.versions import lock_landlord

logger = logging.getLogger(__name__)


def push_next_notifications() -> bool:
    return process_next_due_row(Notification.push_due_at, push_notification_group)


def push_notification_group(notification_id: UUID) -> None:
    """Send one push for this notification and the landlord's other pending ones of its kind.

    A push is attempted once: the notification list is the durable record.
    """
    claimed_notification = db.session.get_one(Notification, notification_id)
    landlord = lock_landlord(claimed_notification.landlord_id)
    notifications = take_pending_notifications(landlord, claimed_notification)
    # Columns, because a record would reload after the commit and may be deleted by then.
    devices = db.session.execute(
        select(Device.push_token, Device.platform).where(Device.landlord_id == landlord.id)
    ).all()
    push = get_adapters().push
    if push is None or not notifications or not devices:
        return
    message = build_push_message(notifications, landlord.app_language)
    # Release the lock before calling the push service.
    db.session.commit()
    for push_token, platform in devices:
        push_to_device(push, push_token, platform, message)


def take_pending_notifications(
    landlord: Landlord, claimed_notification: Notification
) -> list[Notification]:
    # A bulk update, because phones do not see push_due_at and need no new version.
    statement = (
        update(Notification)
        .where(
            Notification.landlord_id == landlord.id,
            Notification.kind == claimed_notification.kind,
            Notification.push_due_at.is_not(None),
        )
        .values(push_due_at=None)
        .returning(Notification)
    )
    return list(db.session.scalars(statement))


def push_to_device(push: Push, push_token: str, platform: Platform, message: PushMessage) -> None:
    try:
        push.send_push(push_token, platform, message)
    except UnregisteredTokenError:
        db.session.execute(delete(Device).where(Device.push_token == push_token))
        db.session.commit()
    except Exception:
        # The landlord's other devices must still receive it.
        logger.exception("Failed to send a push to an %s device", platform)


JOBS = [Job("send_pushes", timedelta(seconds=10), push_next_notifications)]
