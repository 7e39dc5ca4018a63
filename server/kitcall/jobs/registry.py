from kitcall.accounts import jobs as accounts
from kitcall.checkouts import jobs as checkouts
from kitcall.imports import jobs as imports
from kitcall.mail import jobs as mail
from kitcall.parcels import jobs as parcels
from kitcall.photos import jobs as photos

JOBS = [*photos.JOBS, *mail.JOBS, *accounts.JOBS, *checkouts.JOBS, *parcels.JOBS, *imports.JOBS]
