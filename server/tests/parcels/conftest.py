from tests.support.mail import mailbox, worker  # noqa: F401
