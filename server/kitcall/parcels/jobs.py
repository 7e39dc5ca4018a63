from kitcall.jobs.definition import Job

JOBS: list[Job] = []
