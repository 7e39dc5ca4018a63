from datetime import timedelta

from kitcall.checkouts.overdue import send_overdue_mail
from kitcall.jobs.definition import Job

JOBS = [Job("send_overdue_mail", send_overdue_mail, interval=timedelta(minutes=15))]
