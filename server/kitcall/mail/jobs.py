from datetime import timedelta

from kitcall.jobs.definition import Job
from kitcall.mail.delivery import deliver_mail
from kitcall.mail.outbox import DELIVERY_JOB_NAME

JOBS = [Job(DELIVERY_JOB_NAME, deliver_mail, interval=timedelta(seconds=10))]
