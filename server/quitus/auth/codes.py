"""Six-digit sign-in codes. These functions commit, so that limits also count refused requests."""

import hmac
import logging
import secrets
from contextlib import closing
from datetime import timedelta

from sqlalchemy import func, select, update

from quitus.api.fields import Language
from quitus.auth.addresses import get_mailbox_key
from quitus.auth.code_email import build_code_email
from quitus.auth.models import SignInCode
from quitus.context import get_adapters, get_now, get_settings
from quitus.database import db
from quitus.errors import ApiError, InvalidFieldError
from quitus.mail.mailer import MailTransportError
from quitus.records import add_record, delete_record

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5
MAX_GUESSES = 5


def request_code(email: str, language: Language) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    # Limits count by mailbox, or each spelling of an address would get its own guesses.
    mailbox_key = get_mailbox_key(email)
    code_hash = hash_code(mailbox_key, code)
    # Commit before counting, so that concurrent requests count each other.
    record = add_record(SignInCode(mailbox_key=mailbox_key, code_hash=code_hash))
    db.session.commit()
    try:
        check_rate_limit(mailbox_key)
        send_code(email, code, language)
    except ApiError:
        delete_record(record)
        db.session.commit()
        raise
    replace_usable_code(record)


def consume_code(email: str, code: str) -> None:
    record = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.mailbox_key == get_mailbox_key(email),
            SignInCode.is_usable,
            SignInCode.guess_count < MAX_GUESSES,
            SignInCode.created_at > get_now() - CODE_LIFETIME,
        )
        .with_for_update()
    )
    if record is not None:
        if hmac.compare_digest(record.code_hash, hash_code(record.mailbox_key, code)):
            record.is_usable = False
            return
        record.guess_count += 1
        db.session.commit()
    raise ApiError(400, "invalid_code", "code is wrong, used or expired")


def hash_code(mailbox_key: str, code: str) -> str:
    # A keyed hash: an unkeyed hash of six digits can be brute-forced.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{mailbox_key}:{code}".encode(), "sha256").hexdigest()


def check_rate_limit(mailbox_key: str) -> None:
    statement = select(func.count()).where(
        SignInCode.mailbox_key == mailbox_key, SignInCode.created_at > get_now() - RATE_LIMIT_WINDOW
    )
    code_count = db.session.execute(statement).scalar_one()
    # Release the connection before the SMTP exchange.
    db.session.commit()
    if code_count > MAX_CODES_PER_WINDOW:
        message = f"An address receives at most {MAX_CODES_PER_WINDOW} codes an hour"
        raise ApiError(429, "too_many_codes", message)


def send_code(email: str, code: str, language: Language) -> None:
    message = build_code_email(email, code, language)
    unavailable_error = ApiError(503, "email_unavailable", "SMTP delivery of the code failed")
    try:
        with closing(get_adapters().mailer.create_session()) as mail_session:
            refusals = mail_session.send_message(message, get_settings().mail_from_address, [email])
    except MailTransportError as error:
        logger.error("Failed to send a sign-in code: %s", error)
        raise unavailable_error from error
    if email in refusals and refusals[email].is_permanent:
        raise InvalidFieldError("email", "invalid_email", "The mail server refused the address")
    if refusals:
        raise unavailable_error


def replace_usable_code(record: SignInCode) -> None:
    db.session.execute(
        update(SignInCode)
        .where(SignInCode.mailbox_key == record.mailbox_key)
        .values(is_usable=SignInCode.id == record.id)
    )
