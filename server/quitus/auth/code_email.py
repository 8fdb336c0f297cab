from dataclasses import dataclass
from email.message import EmailMessage
from uuid import uuid4

from quitus.api.fields import Language
from quitus.mail.messages import build_message


@dataclass(frozen=True)
class Wording:
    subject: str
    introduction: str
    validity: str
    warning: str


WORDINGS: dict[Language, Wording] = {
    "en": Wording(
        subject="{code} is your Quitus code",
        introduction="Enter this code in the app to sign in:",
        validity="It works once and expires in 10 minutes.",
        warning="If you did not ask for it, you can ignore this email. Never share this code.",
    ),
    "fr": Wording(
        subject="{code} est votre code Quitus",
        introduction="Saisissez ce code dans l’application pour vous connecter\u00a0:",
        validity="Il est à usage unique et expire dans 10\u00a0minutes.",
        warning="Si vous ne l’avez pas demandé, ignorez cet e-mail. Ne communiquez jamais ce code.",
    ),
}

HTML_TEMPLATE = """\
<!doctype html>
<html lang="{language}">
<body style="margin:0;padding:24px 16px;background:#f6f6f8;color:#111827;
  font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<div style="max-width:420px;margin:auto;padding:28px;background:#fff;border-radius:14px">
<p style="margin:0 0 16px;font-size:20px;font-weight:700;color:#c2380f">Quitus</p>
<p style="margin:0">{wording.introduction}</p>
<p style="margin:16px 0;padding:14px;background:#fff3ec;border-radius:10px;text-align:center;
  font-size:32px;font-weight:700;letter-spacing:6px">{code}</p>
<p style="margin:0 0 16px">{wording.validity}</p>
<p style="margin:0;font-size:13px;color:#5f6673">{wording.warning}</p>
</div>
</body>
</html>
"""


def build_code_email(email: str, code: str, language: Language) -> EmailMessage:
    wording = WORDINGS[language]
    message = build_message(
        unique_id=uuid4(),
        sender_name="Quitus",
        to=[email],
        subject=wording.subject.format(code=code),
        text="\n\n".join([wording.introduction, code, wording.validity, wording.warning]),
        html=HTML_TEMPLATE.format(language=language, wording=wording, code=code),
    )
    message["Auto-Submitted"] = "auto-generated"
    return message
