from typing import Any

from apiflask import APIBlueprint
from flask import Response, render_template, request, url_for

from quitus.api.request_cycle import public
from quitus.errors import NotFoundError
from tests.smtp_sink import CapturedEmail, SmtpSink


def create_email_blueprint(sink: SmtpSink) -> APIBlueprint:
    blueprint = APIBlueprint("dev_emails", __name__, url_prefix="/dev", template_folder="templates")

    def describe_emails() -> list[dict[str, Any]]:
        return [describe_email(index, email) for index, email in enumerate(sink.emails)]

    @blueprint.get("/emails")
    @public
    def list_emails() -> dict[str, Any] | str:
        if request.accept_mimetypes.best == "text/html":
            return show_inbox()
        return {"items": describe_emails()}

    @blueprint.get("/inbox")
    @public
    def show_inbox() -> str:
        emails = describe_emails()
        selected_index = request.args.get("email", len(emails) - 1, type=int)
        selected_email = emails[selected_index] if 0 <= selected_index < len(emails) else None
        return render_template("inbox.html", emails=emails, selected=selected_email)

    @blueprint.get("/emails/<int:index>/attachments/<filename>")
    @public
    def download_attachment(index: int, filename: str) -> Response:
        try:
            content = sink.emails[index].get_attachments()[filename]
        except LookupError as error:
            raise NotFoundError(f"Email {index} has no attachment {filename}") from error
        return Response(content, mimetype="application/pdf")

    return blueprint


def describe_email(index: int, email: CapturedEmail) -> dict[str, Any]:
    return {
        "index": index,
        "from": str(email.message["From"]),
        "to": email.get_addresses("To"),
        "cc": email.get_addresses("Cc"),
        "replyTo": email.get_addresses("Reply-To"),
        "recipients": email.recipients,
        "date": email.message["Date"].datetime.strftime("%Y-%m-%d %H:%M UTC"),
        "messageId": str(email.message["Message-ID"]),
        "subject": email.subject,
        "text": email.get_body("plain"),
        "html": email.get_body("html"),
        "attachments": [
            {
                "filename": filename,
                "url": url_for(
                    ".download_attachment", index=index, filename=filename, _external=True
                ),
            }
            for filename in email.get_attachments()
        ],
    }
