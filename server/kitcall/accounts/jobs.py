from datetime import timedelta

from kitcall.accounts.deletion import FILE_DELETION_JOB_NAME, delete_workspace_files
from kitcall.jobs.definition import Job

JOBS = [Job(FILE_DELETION_JOB_NAME, delete_workspace_files, interval=timedelta(minutes=15))]
