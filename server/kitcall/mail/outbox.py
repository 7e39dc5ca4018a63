from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from kitcall.core.clock import get_now
from kitcall.mail.models import OutboxMail
from kitcall.writes.transaction import Transaction

DELIVERY_JOB_NAME = "deliver_mail"

TEMPLATES = Environment(
    loader=PackageLoader("kitcall", "."),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def enqueue_mail(
    transaction: Transaction, *, recipient: str, subject: str, template: str, **values: object
) -> None:
    """Store a message that is sent if, and after, `transaction` commits.

    `template` is the path of a .txt and an .html file in this package, without the extension,
    such as "team/templates/invitation". Both receive `values`, `subject` and `workspace`.
    """
    values = {**values, "subject": subject, "workspace": transaction.workspace}
    now = get_now()
    transaction.session.add(
        OutboxMail(
            workspace_id=transaction.workspace.id,
            recipient=recipient,
            subject=subject,
            text_body=TEMPLATES.get_template(f"{template}.txt").render(values),
            html_body=TEMPLATES.get_template(f"{template}.html").render(values),
            created_at=now,
            next_attempt_at=now,
        )
    )
    transaction.job_names.add(DELIVERY_JOB_NAME)
