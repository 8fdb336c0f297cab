"""The email that carries a document. Its text is the `email` entry of the kind's labels."""

from dataclasses import dataclass

from quitus.rendering.document import DocumentContent
from quitus.rendering.file_names import build_file_name
from quitus.rendering.templating import (
    build_variables,
    compile_label,
    escape_strings,
    get_environment,
    get_labels,
)


@dataclass(frozen=True)
class RenderedEmail:
    subject: str
    text: str
    html: str
    attachment_name: str


def render_email(content: DocumentContent) -> RenderedEmail:
    labels = get_labels(content.kind, content.language)
    variables = build_variables(content)

    def render_label(source: str) -> str:
        return compile_label(source, content.language).render(variables).strip()

    # A line break in a name must not reach the Subject header.
    subject = " ".join(render_label(labels["email"]["subject"]).splitlines())
    sources = [labels["emailGreeting"], *labels["email"]["paragraphs"], labels["emailClosing"]]
    paragraphs = [paragraph for paragraph in map(render_label, sources) if paragraph]
    footer = render_label(labels["emailFooter"])
    html_variables = {
        **variables,
        "title": labels["title"],
        "subject": subject,
        "paragraphs": paragraphs,
        "footer": footer,
    }
    template = get_environment(content.language).get_template("email")
    return RenderedEmail(
        subject=subject,
        text="\n\n".join([*paragraphs, f"-- \n{footer}\n"]),
        html=template.render(escape_strings(html_variables)),
        attachment_name=build_file_name(content),
    )
